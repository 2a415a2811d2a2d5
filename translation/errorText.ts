import type {TFunction} from 'i18next';

import {decodeFieldError} from '../models/fieldError';
import {getViolation} from '../models/ruleError';
import type {Localization} from './index';

const EXAMPLE_WEIGHT_TENTHS = 35;

export function describeWriteError(t: TFunction, error: unknown): string {
  return t(`error.${getViolation(error)?.code ?? 'writeFailed'}`);
}

/** `message` is the encoded `FieldError` that a schema produced. */
export function describeFieldError(
  {t, format}: Localization,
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
        example: format.weightNumber(EXAMPLE_WEIGHT_TENTHS),
      });
    case 'weightPrecision':
      return t('fieldError.weightPrecision', {
        example: format.weightNumber(error.suggestedTenths),
      });
    default:
      return t(`fieldError.${error.code}`);
  }
}
