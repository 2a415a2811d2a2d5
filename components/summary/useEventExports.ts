import type {ItemType} from '../../models/item';
import type {EventReport} from '../../models/summary';
import {exportCsv} from '../../services/export/csv';
import {runExportStep} from '../../services/export/exportError';
import type {ExportFile} from '../../services/export/exportFile';
import {exportPdfReport} from '../../services/export/pdf';
import {exportPhotoArchive} from '../../services/export/photoArchive';
import {createTextReport} from '../../services/export/textReport';
import {exportWorkbook} from '../../services/export/workbook/eventWorkbook';
import type {ProgressListener} from '../../services/types';
import {
  useLocalization,
  useRepository,
  useServices,
} from '../../state/contexts';
import {useExport} from './useExport';

type ReportRenderer = (
  report: EventReport,
  onProgress: ProgressListener,
) => string | Promise<ExportFile>;

/** Each function creates one document of the event and shares it. */
export function useEventExports(eventId: string) {
  const localization = useLocalization();
  const services = useServices();
  const repository = useRepository();
  const runExport = useExport();

  function exportReport(renderReport: ReportRenderer) {
    return runExport(async onProgress => {
      const report = await runExportStep({code: 'readFailed'}, () =>
        repository.getEventReport(eventId),
      );
      return renderReport(report, onProgress);
    });
  }

  return {
    exportTextReport: () =>
      exportReport(report => createTextReport(localization, report)),
    exportPdfReport: () =>
      exportReport((report, onProgress) =>
        exportPdfReport(services, localization, report, onProgress),
      ),
    exportWorkbook: () =>
      exportReport(report => exportWorkbook(services, localization, report)),
    exportCsv: (itemType: ItemType) =>
      exportReport(report =>
        exportCsv(services, localization, report, itemType),
      ),
    exportPhotos: () =>
      exportReport((report, onProgress) =>
        exportPhotoArchive(services, localization, report, onProgress),
      ),
  };
}
