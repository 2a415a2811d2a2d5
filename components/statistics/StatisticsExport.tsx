import {useState} from 'react';
import type {ViewProps} from 'react-native';

import type {StatisticsReport, StatisticsScope} from '../../models/statistics';
import {runExportStep} from '../../services/export/exportError';
import type {ExportFile} from '../../services/export/exportFile';
import {exportStatisticsPdf} from '../../services/export/statistics/pdf';
import {exportStatisticsWorkbook} from '../../services/export/statistics/workbook';
import {
  useLocalization,
  useRepository,
  useServices,
} from '../../state/contexts';
import {Button} from '../generic/Button';
import {ExportSheet} from '../summary/ExportSheet';
import {useExport} from '../summary/useExport';

interface ExportSubject {
  scope: StatisticsScope;
  /** The period or the place, as the user reads it. */
  name: string;
}

export function StatisticsExportSheet({
  scope,
  name,
  onDismiss,
}: ExportSubject & {onDismiss(): void}) {
  const localization = useLocalization();
  const {t} = localization;
  const services = useServices();
  const repository = useRepository();
  const runExport = useExport();

  function exportDocument<Report extends StatisticsReport>(
    read: (scope: StatisticsScope) => Promise<Report>,
    write: (report: Report) => Promise<ExportFile>,
  ) {
    return runExport(async onProgress => {
      const report = await runExportStep({code: 'readFailed'}, () =>
        read(scope),
      );
      onProgress(0.5);
      return write(report);
    });
  }

  return (
    <ExportSheet
      message={name}
      items={[
        {
          label: t('summary.export.pdf'),
          detail: t('statistics.export.pdfDetail'),
          icon: 'file-chart-outline',
          onPress: () =>
            exportDocument(repository.getStatisticsReport, report =>
              exportStatisticsPdf(services, localization, report),
            ),
        },
        {
          label: t('summary.export.workbook'),
          detail: t('statistics.export.workbookDetail'),
          icon: 'file-excel-outline',
          onPress: () =>
            exportDocument(repository.getStatisticsRecords, records =>
              exportStatisticsWorkbook(services, localization, records),
            ),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}

interface StatisticsExportButtonProps
  extends ExportSubject, Pick<ViewProps, 'style'> {
  variant?: 'primary' | 'secondary';
}

export function StatisticsExportButton({
  variant = 'primary',
  style,
  ...subject
}: StatisticsExportButtonProps) {
  const {t} = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon={variant === 'primary' ? 'export-variant' : undefined}
        label={t('summary.export.title')}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <StatisticsExportSheet
          {...subject}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
