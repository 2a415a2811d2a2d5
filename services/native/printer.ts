import {printToFileAsync} from 'expo-print';

import type {Printer} from '../types';
import {toFilePath} from './fileUris';
import {rejectAfterTimeout} from './timeout';

const A4_POINTS = {width: 595, height: 842};
/** 14 mm. Only iOS reads this option; Android takes the `@page` margin. */
const MARGIN_POINTS = 40;
/** expo-print never settles when its web view's process dies. */
const PRINT_TIMEOUT_MS = 120_000;

export const printer: Printer = {
  async printToPdf(html) {
    const result = printToFileAsync({
      html,
      ...A4_POINTS,
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
      // Android would otherwise apply the system's font scale to the document.
      textZoom: 100,
    });
    const {uri} = await rejectAfterTimeout(
      result,
      PRINT_TIMEOUT_MS,
      'Printing',
    );
    return toFilePath(uri);
  },
};
