import type {TFunction} from 'i18next';

import {MAX_EVENT_NAME_LENGTH} from '../../models/event';

function markAsCopy(t: TFunction, name: string, copyNumber: number): string {
  const formatName = (baseName: string) =>
    copyNumber === 1
      ? t('backup.restore.copyName', {name: baseName})
      : t('backup.restore.numberedCopyName', {
          name: baseName,
          number: copyNumber,
        });
  const maxLength = MAX_EVENT_NAME_LENGTH - formatName('').length;
  return formatName([...name].slice(0, maxLength).join('').trimEnd());
}

/** Marks `name` as a copy, with a number if the result is in `usedNames`. */
export function createCopyName(
  t: TFunction,
  name: string,
  usedNames: string[],
): string {
  let copyNumber = 1;
  while (usedNames.includes(markAsCopy(t, name, copyNumber))) {
    copyNumber += 1;
  }
  return markAsCopy(t, name, copyNumber);
}
