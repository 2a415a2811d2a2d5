import type {Bag} from '../../../../models/bag';
import type {Localization} from '../../../../translation';
import {joinDetails} from '../../../../translation/recordText';
import {selectOptionalRow, type Queryable} from '../../sql';
import {appendEntries} from './draftNotes';

/** The bag form of version 1. The measurements are text, as typed. */
export interface BagValues extends Pick<
  Bag,
  'sectionId' | 'label' | 'wasteType' | 'condition'
> {
  weightTenths: string;
  pieceCount: string;
  notes: string | null;
  queuedBag?: BagValues;
}

async function describeBag(
  database: Queryable,
  {t}: Localization,
  bag: BagValues,
) {
  const section = await selectOptionalRow<{name: string}>(
    database,
    'SELECT name FROM sections WHERE id = ?',
    [bag.sectionId],
  );
  return joinDetails(
    bag.label,
    section?.name,
    t(`wasteType.${bag.wasteType}`),
    bag.weightTenths && `${t('bags.weight')} ${bag.weightTenths}`,
    bag.pieceCount && `${t('bags.pieces')} ${bag.pieceCount}`,
    t(`bagCondition.${bag.condition}`),
    bag.notes,
  );
}

/** Moves the values of each queued bag into the notes. */
export async function convertBagValues(
  database: Queryable,
  localization: Localization,
  {queuedBag, weightTenths, ...values}: BagValues,
) {
  const descriptions: string[] = [];
  for (let bag = queuedBag; bag; bag = bag.queuedBag) {
    descriptions.push(await describeBag(database, localization, bag));
  }
  return {
    ...values,
    weight: weightTenths,
    notes: appendEntries(localization, values.notes, descriptions),
  };
}
