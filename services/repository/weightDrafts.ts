import type {WeightUnit} from '../../models/weight';
import type {Transaction} from './database';
import {selectRows} from './sql';

/**
 * Appends `unit` to each weight typed in a draft of the event. After a change of
 * unit, the form then refuses `7 kg` instead of saving it as 7 lb.
 */
export async function appendUnitToDraftWeights(
  transaction: Transaction,
  eventId: string,
  unit: WeightUnit,
) {
  const drafts = await selectRows<{key: string; valuesJson: string}>(
    transaction,
    `SELECT key, valuesJson FROM drafts
     WHERE eventId = ? AND formName IN ('bag', 'bagBatch')`,
    [eventId],
  );
  for (const {key, valuesJson} of drafts) {
    const values: {weight?: string} = JSON.parse(valuesJson);
    const text = values.weight?.trim();
    if (text && !/[a-z]/i.test(text)) {
      await transaction.execute(
        'UPDATE drafts SET valuesJson = ? WHERE key = ?',
        [JSON.stringify({...values, weight: `${text} ${unit}`}), key],
      );
    }
  }
}
