import type {TFunction} from 'i18next';

import {decodeFieldError} from '../models/fieldError';
import {getViolation} from '../models/ruleError';
import {createWeight, getTenths} from '../models/weight';
import type {Localization} from './index';

const EXAMPLE_WEIGHT_TENTHS = 35;

export function describeWriteError(t: TFunction, error: unknown): string {
  return t(`error.${getViolation(error)?.code ?? 'writeFailed'}`);
}

/** `message` is the encoded `FieldError` that a schema produced. */
export function describeFieldError(
  {t, formatWeight, formatWeightParts, formatDateTime}: Localization,
  message: string,
): string {
  const error = decodeFieldError(message);
  switch (error.code) {
    case 'tooLong':
      return t('fieldError.tooLong', {maxLength: error.maxLength});
    case 'countRange':
      return t('fieldError.countRange', {min: error.min, max: error.max});
    case 'weightFormat':
      return t('fieldError.weightFormat', {
        unit: error.unit,
        example: formatWeightParts(
          createWeight(EXAMPLE_WEIGHT_TENTHS, error.unit),
        ).value,
      });
    case 'weightRange':
      return t('fieldError.weightRange', {
        max: getTenths(error.maxWeight, error.maxWeight.unit) / 10,
        unit: error.maxWeight.unit,
      });
    case 'shareRange':
      return t('fieldError.shareRange', {
        min: formatWeight(createWeight(1, error.maxWeight.unit)),
        max: formatWeight(error.maxWeight),
      });
    case 'weightPrecision':
      return t('fieldError.weightPrecision', {
        example: formatWeightParts(error.suggestedWeight).value,
      });
    case 'beforePreviousInspection':
      return t('fieldError.beforePreviousInspection', {
        time: formatDateTime(error.previousTime),
      });
    default:
      return t(`fieldError.${error.code}`);
  }
}
