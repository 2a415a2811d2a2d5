import {createLocalization, type Localization} from '../../../../translation';
import {resolveLocale} from '../../../../translation/locale';
import type {DeviceLocale} from '../../../types';
import type {Transaction} from '../../database';
import {getSettings} from '../../settings';
import {selectRows} from '../../sql';
import {convertBagValues, type BagValues} from './bagDrafts';
import {convertHandoverValues, type HandoverValues} from './handoverDrafts';

/** Version 1 stored the import time of every photo. */
function addTimeSource(key: string, value: unknown) {
  return key === 'newPhotos'
    ? (value as object[]).map(photo => ({...photo, timeSource: 'added'}))
    : value;
}

/** Resolves with null when the form has nothing left to restore. */
async function convertValues(
  transaction: Transaction,
  localization: Localization,
  formName: string,
  values: object,
): Promise<object | null> {
  switch (formName) {
    case 'event':
      return {...values, weightUnit: 'kg'};
    case 'bag':
      return convertBagValues(transaction, localization, values as BagValues);
    case 'handover':
      return convertHandoverValues(
        transaction,
        localization,
        values as HandoverValues,
      );
    default:
      return values;
  }
}

/** The weighing queue's draft also held fields that its form cannot change. */
async function reduceWeighingDrafts(transaction: Transaction) {
  const drafts = await selectRows<Record<'key' | 'valuesJson', string>>(
    transaction,
    "SELECT key, valuesJson FROM drafts WHERE key = 'bag:edit:' || eventId",
  );
  for (const {key, valuesJson} of drafts) {
    const {weight, pieceCount} = JSON.parse(valuesJson);
    await transaction.execute(
      'UPDATE drafts SET valuesJson = ?, sectionId = NULL WHERE key = ?',
      [JSON.stringify({weight, pieceCount}), key],
    );
  }
}

/**
 * The notes of a handed-over item now use the draft key of the item's own form.
 * If it has both drafts, the one whose form version 1 would open stays.
 */
async function renameItemNotesDrafts(transaction: Transaction) {
  for (const itemType of ['bag', 'hazard']) {
    const rename = (conflictAction: string, condition: string) =>
      transaction.execute(
        `UPDATE OR ${conflictAction} drafts
         SET key = '${itemType}:edit:' || recordId
         WHERE formName = 'itemNotes'
           AND recordId IN (SELECT id FROM ${itemType}s WHERE ${condition})`,
      );
    await rename('REPLACE', 'handoverId IS NOT NULL');
    await rename('IGNORE', 'handoverId IS NULL');
  }
  await transaction.execute("DELETE FROM drafts WHERE key LIKE 'itemNotes:%'");
}

/** Gives each draft the fields that its form has in version 2. */
export async function convertDrafts(
  transaction: Transaction,
  locale: DeviceLocale,
) {
  const drafts = await selectRows<
    Record<'key' | 'formName' | 'valuesJson', string>
  >(transaction, 'SELECT key, formName, valuesJson FROM drafts');
  if (drafts.length === 0) {
    return;
  }
  const {language} = await getSettings(transaction);
  const localization = createLocalization(
    resolveLocale(language, locale.getLanguageTags(), locale.uses24HourClock()),
  );
  for (const {key, formName, valuesJson} of drafts) {
    const values = await convertValues(
      transaction,
      localization,
      formName,
      JSON.parse(valuesJson, addTimeSource),
    );
    await (values
      ? transaction.execute('UPDATE drafts SET valuesJson = ? WHERE key = ?', [
          JSON.stringify(values),
          key,
        ])
      : transaction.execute('DELETE FROM drafts WHERE key = ?', [key]));
  }
  await reduceWeighingDrafts(transaction);
  await renameItemNotesDrafts(transaction);
}
