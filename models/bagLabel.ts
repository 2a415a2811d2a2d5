export const MAX_LABEL_LENGTH = 20;

const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

/**
 * Adds `offset` to the last number in `label` and keeps its zero padding:
 * `N-014` becomes `N-015`. A label without a number is returned unchanged.
 */
export function incrementLabel(label: string, offset = 1): string {
  return label.replace(LAST_NUMBER_PATTERN, digits =>
    String(BigInt(digits) + BigInt(offset)).padStart(digits.length, '0'),
  );
}
