import {printToFileAsync, type FilePrintOptions} from 'expo-print';
import {Platform} from 'react-native';

import {
  addPageRule,
  PAGE_MARGIN_POINTS,
  PAPER_SIZES,
  type PaperSize,
} from '../pageLayout';
import type {Printer} from '../types';
import {toFilePath} from './fileUris';
import {rejectAfterTimeout} from './timeout';

/** expo-print never settles when its web view's process dies. */
const PRINT_TIMEOUT_MS = 120_000;

/**
 * Android takes its margin only from CSS. iOS takes it from the option, and
 * some WebKit versions also read the CSS, so iOS must not get both.
 */
function getPlatformOptions(
  html: string,
  paperSize: PaperSize,
): FilePrintOptions {
  if (Platform.OS === 'android') {
    // Without `textZoom`, the system's font scale applies to the document.
    return {html: addPageRule(html, paperSize), textZoom: 100};
  }
  return {
    html,
    margins: {
      top: PAGE_MARGIN_POINTS,
      right: PAGE_MARGIN_POINTS,
      bottom: PAGE_MARGIN_POINTS,
      left: PAGE_MARGIN_POINTS,
    },
  };
}

export const printer: Printer = {
  async printToPdf(html, paperSize) {
    const result = printToFileAsync({
      ...PAPER_SIZES[paperSize],
      ...getPlatformOptions(html, paperSize),
    });
    const {uri} = await rejectAfterTimeout(
      result,
      PRINT_TIMEOUT_MS,
      'Printing',
    );
    return toFilePath(uri);
  },
};
