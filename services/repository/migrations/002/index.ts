import type {DeviceLocale} from '../../../types';
import type {Transaction} from '../../database';
import {addBackupMarkers} from './backupMarkers';
import {convertDrafts} from './drafts';
import {rebuildBags, rebuildHazards} from './items';
import {addNameKeys} from './nameKeys';
import {addPhotoTimeSource} from './photos';
import {resetEmptySections} from './sectionStatuses';
import {addResolvingInspections} from './spots';
import {extendTotalsIndexes} from './totalsIndexes';
import {createUndoneHandovers} from './undoneHandovers';
import {addWeightUnit} from './weightUnit';

export async function migrateToVersion2(
  transaction: Transaction,
  locale: DeviceLocale,
) {
  await addWeightUnit(transaction);
  await addNameKeys(transaction);
  await createUndoneHandovers(transaction);
  await rebuildBags(transaction);
  await extendTotalsIndexes(transaction);
  await rebuildHazards(transaction);
  await resetEmptySections(transaction);
  await addResolvingInspections(transaction);
  await addPhotoTimeSource(transaction);
  await convertDrafts(transaction, locale);
  // Last, because its triggers list the final columns of each table.
  await addBackupMarkers(transaction);
}
