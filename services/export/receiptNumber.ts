import type {Handover} from '../../models/handover';

const ID_SUFFIX_LENGTH = 4;

/**
 * `2-7F3A`. `sequenceNumber` alone repeats in other cleanups, and in a handover
 * that replaces an undone one.
 */
export function getReceiptNumber({id, sequenceNumber}: Handover): string {
  return `${sequenceNumber}-${id.slice(-ID_SUFFIX_LENGTH).toUpperCase()}`;
}
