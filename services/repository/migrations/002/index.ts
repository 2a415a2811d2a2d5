import type {Transaction} from '../../database';
import {addBackupMarkers} from './backupMarkers';
import {rebuildBags, rebuildHazards} from './items';
import {addNameKeys} from './nameKeys';
import {addPhotoTimeSource} from './photos';
import {addResolvingInspections} from './spots';
import {createUndoneHandovers} from './undoneHandovers';
import {addWeightUnit} from './weightUnit';

export async function migrateToVersion2(transaction: Transaction) {
  await addWeightUnit(transaction);
  await addNameKeys(transaction);
  await createUndoneHandovers(transaction);
  await rebuildBags(transaction);
  await rebuildHazards(transaction);
  await addResolvingInspections(transaction);
  await addPhotoTimeSource(transaction);
  // Last, because its triggers list the final columns of each table.
  await addBackupMarkers(transaction);
}
