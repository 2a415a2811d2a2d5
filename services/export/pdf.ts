import type {HandoverRow} from '../../models/handover';
import type {EventReport} from '../../models/summary';
import {getCalendarDate} from '../../models/time';
import type {Localization} from '../../translation';
import type {ProgressListener, Services} from '../types';
import {createExportFile, type ExportFile} from './exportFile';
import {renderReceipt} from './html/receipt';
import {renderReport} from './html/report';
import {getReceiptNumber} from './receiptNumber';
import {createReportContext} from './reportContext';
import {loadReportPhotos} from './reportPhotos';
import {writePdf, type PrintServices} from './writePdf';

const MAX_PDF_BYTES = 10_000_000;
/** The share of the progress bar that the photos take; printing is the rest. */
const PHOTO_PROGRESS_SHARE = 0.8;

export function exportPdfReport(
  services: PrintServices & Pick<Services, 'imageResizer' | 'logError'>,
  localization: Localization,
  report: EventReport,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const {files} = services;
  const context = createReportContext(localization, report);
  const name = context.getDocumentName(context.t('report.fileName.report'));
  return createExportFile(files, name, 'pdf', async path => {
    let photos = await loadReportPhotos(
      services,
      report.records.photos,
      fraction => onProgress(fraction * PHOTO_PROGRESS_SHARE),
    );
    onProgress(PHOTO_PROGRESS_SHARE);
    await writePdf(services, renderReport(context, photos), path);
    // The platform's PDF writer can re-encode images, so the result is measured.
    while (
      photos.length > 0 &&
      ((await files.getFileSize(path)) ?? 0) >= MAX_PDF_BYTES
    ) {
      photos = photos.slice(0, Math.floor(photos.length / 2));
      await writePdf(services, renderReport(context, photos), path);
    }
    onProgress(1);
  });
}

export function exportReceipt(
  services: PrintServices,
  localization: Localization,
  report: EventReport,
  handover: HandoverRow,
): Promise<ExportFile> {
  const context = createReportContext(localization, report);
  const name = {
    documentName: `${context.t('report.fileName.receipt')} ${getReceiptNumber(handover)}`,
    subject: `${handover.recipientName} ${report.summary.event.name}`,
    date: getCalendarDate(handover.handedAt),
  };
  const html = renderReceipt(context, handover);
  return createExportFile(services.files, name, 'pdf', path =>
    writePdf(services, html, path),
  );
}
