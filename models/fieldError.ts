import type {Timestamp} from './time';
import type {Weight, WeightUnit} from './weight';

/** A validation failure of one field. The screen translates it. */
export type FieldError =
  | {code: 'required'}
  | {code: 'sectionRequired'}
  | {code: 'categoryRequired'}
  | {code: 'tooLong'; maxLength: number}
  | {code: 'duplicateLabel'}
  | {code: 'weightFormat'; unit: WeightUnit}
  | {code: 'weightRange'; maxWeight: Weight}
  | {code: 'weightPrecision'; suggestedWeight: Weight}
  | {code: 'weightAmbiguous'}
  /** A total that gives a bag less than a tenth or more than `maxWeight`. */
  | {code: 'shareRange'; maxWeight: Weight}
  | {code: 'countFormat'}
  | {code: 'countRange'; min: number; max: number}
  | {code: 'beforePreviousInspection'; previousTime: Timestamp}
  | {code: 'timeAhead'}
  | {code: 'cleanWithSpots'}
  | {code: 'invalid'};

/** Serializes `error`, because zod and react-hook-form carry only strings. */
export function encodeFieldError(error: FieldError): string {
  return JSON.stringify(error);
}

/** Maps zod's built-in messages, which are not JSON, to `invalid`. */
export function decodeFieldError(message: string): FieldError {
  return message.startsWith('{') ? JSON.parse(message) : {code: 'invalid'};
}
