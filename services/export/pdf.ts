import type {HandoverRow} from '../../models/handover';
import type {EventReport} from '../../models/summary';
import {getCalendarDate} from '../../models/time';
import type {Localization} from '../../translation';
import type {ProgressListener, Services} from '../types';
import {allocateExportPath, type ExportFile} from './exportFile';
import {createFileName} from './fileNames';
import {renderReceipt} from './html/receipt';
import {renderReport} from './html/report';
import {createReportContext} from './reportContext';
import {loadReportPhotos} from './reportPhotos';

type PrintServices = Pick<Services, 'files' | 'printer'>;

const MIME_TYPE = 'application/pdf';
const MAX_PDF_BYTES = 10_000_000;
/** The share of the progress bar that the photos take; printing is the rest. */
const PHOTO_PROGRESS_SHARE = 0.8;

/** Replaces the file at `outputPath` and returns its size in bytes. */
async function writePdf(
  {files, printer}: PrintServices,
  html: string,
  outputPath: string,
): Promise<number> {
  const printedPath = await printer.printToPdf(html, 'A4');
  try {
    await files.copyFile(printedPath, outputPath);
  } finally {
    await files.deletePath(printedPath);
  }
  return (await files.getFileSize(outputPath)) ?? 0;
}

export async function exportPdfReport(
  services: PrintServices & Pick<Services, 'imageResizer'>,
  localization: Localization,
  report: EventReport,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const context = createReportContext(localization, report);
  const {event} = report.summary;
  const path = await allocateExportPath(
    services.files,
    createFileName({
      documentName: context.t('report.fileName.report'),
      subject: event.name,
      date: event.date,
      extension: 'pdf',
    }),
  );
  let photos = await loadReportPhotos(
    services,
    report.records.photos,
    fraction => onProgress(fraction * PHOTO_PROGRESS_SHARE),
  );
  onProgress(PHOTO_PROGRESS_SHARE);
  // The platform's PDF writer can re-encode images, so the result is measured.
  let byteCount = await writePdf(services, renderReport(context, photos), path);
  while (byteCount >= MAX_PDF_BYTES && photos.length > 0) {
    photos = photos.slice(0, Math.floor(photos.length / 2));
    byteCount = await writePdf(services, renderReport(context, photos), path);
  }
  onProgress(1);
  return {path, mimeType: MIME_TYPE};
}

export async function exportReceipt(
  services: PrintServices,
  localization: Localization,
  report: EventReport,
  handover: HandoverRow,
): Promise<ExportFile> {
  const context = createReportContext(localization, report);
  const path = await allocateExportPath(
    services.files,
    createFileName({
      documentName: context.t('report.fileName.receipt'),
      subject: `${handover.recipientName} ${report.summary.event.name}`,
      date: getCalendarDate(handover.handedAt),
      extension: 'pdf',
    }),
  );
  await writePdf(services, renderReceipt(context, handover), path);
  return {path, mimeType: MIME_TYPE};
}
