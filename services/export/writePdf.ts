import type {PaperSize} from '../pageLayout';
import type {Services} from '../types';
import {runExportStep} from './exportError';

export type PrintServices = Pick<Services, 'files' | 'printer' | 'locale'>;

/** The regions whose paper size in CLDR is US Letter. */
const LETTER_REGIONS = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
);

function getPaperSize(region: string): PaperSize {
  return LETTER_REGIONS.has(region) ? 'Letter' : 'A4';
}

/** Prints `html` on the paper of the phone's region, and replaces `outputPath`. */
export async function writePdf(
  {files, printer, locale}: PrintServices,
  html: string,
  outputPath: string,
): Promise<void> {
  const printedPath = await runExportStep({code: 'printFailed'}, () =>
    printer.printToPdf(html, getPaperSize(locale.getRegion())),
  );
  try {
    await files.copyFile(printedPath, outputPath);
  } finally {
    await files.deletePath(printedPath);
  }
}
