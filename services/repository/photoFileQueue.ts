import {Mutex} from 'async-mutex';

import {newPhotoSchema} from '../../models/photo';
import {RuleError} from '../../models/ruleError';
import {getPhotoPath} from '../photoFiles';
import type {ProgressListener, Services} from '../types';
import type {Database, Transaction} from './database';
import {parseInput} from './guards';
import {executeWithInList, insertRows, selectRows, type Queryable} from './sql';

const fileUrisSchema = newPhotoSchema.shape.fileUri.array();

async function enqueueNewFiles(transaction: Transaction, fileUris: string[]) {
  const photosWithSameFile = await executeWithInList(
    transaction,
    'SELECT id FROM photos WHERE fileUri IN',
    [],
    parseInput(fileUrisSchema, fileUris),
  );
  if (photosWithSameFile.length > 0) {
    throw new RuleError({code: 'invalidInput', fieldPath: 'fileUri'});
  }
  await insertRows(
    transaction,
    'fileDeletionQueue',
    fileUris.map(fileUri => ({fileUri, isRetained: true})),
    'INSERT OR REPLACE',
  );
}

function listDeletableFiles(database: Queryable) {
  return selectRows<{fileUri: string}>(
    database,
    `SELECT fileUri FROM fileDeletionQueue
     WHERE isRetained = 0 AND fileUri NOT IN (SELECT fileUri FROM draftFiles)`,
  );
}

/**
 * Keeps the photo directory consistent with the `photos` table. A stored file
 * has either a photo row or a queue row: triggers on `photos` swap the two.
 */
export function createPhotoFileQueue(
  database: Database,
  {files, logError}: Pick<Services, 'files' | 'logError'>,
) {
  /** Prevents a file name from being queued again while it is being deleted. */
  const mutex = new Mutex();

  function updateQueue(sql: string, fileUris: string[]) {
    return database.runTransaction(transaction =>
      executeWithInList(transaction, `${sql} WHERE fileUri IN`, [], fileUris),
    );
  }

  async function deleteAndDequeueFiles() {
    const deletedFileUris: string[] = [];
    for (const {fileUri} of await database.runRead(listDeletableFiles)) {
      try {
        await files.deletePath(getPhotoPath(files, fileUri));
        deletedFileUris.push(fileUri);
      } catch (error) {
        logError(`delete ${fileUri}`, error);
      }
    }
    if (deletedFileUris.length > 0) {
      await updateQueue('DELETE FROM fileDeletionQueue', deletedFileUris);
    }
  }

  /** Never rejects: after a failure the files stay queued for the next call. */
  async function deleteQueuedFiles() {
    await mutex
      .runExclusive(deleteAndDequeueFiles)
      .catch(error => logError('delete queued photo files', error));
  }

  async function releasePhotoFiles(fileUris: string[]) {
    await updateQueue(
      'UPDATE fileDeletionQueue SET isRetained = 0',
      fileUris,
    ).catch(error => logError('release photo files', error));
    await deleteQueuedFiles();
  }

  /** Call at startup, when no form of the previous launch is open. */
  async function releaseAllPhotoFiles() {
    await database
      .runTransaction(transaction =>
        transaction.execute(
          'UPDATE fileDeletionQueue SET isRetained = 0 WHERE isRetained = 1',
        ),
      )
      .catch(error => logError('release all photo files', error));
    await deleteQueuedFiles();
  }

  async function storePhotoFiles(
    photoFiles: {sourcePath: string; fileUri: string}[],
    onProgress?: ProgressListener,
  ) {
    const fileUris = photoFiles.map(file => file.fileUri);
    await mutex.runExclusive(() =>
      database.runTransaction(transaction =>
        enqueueNewFiles(transaction, fileUris),
      ),
    );
    try {
      for (const [index, {sourcePath, fileUri}] of photoFiles.entries()) {
        await files.copyFile(sourcePath, getPhotoPath(files, fileUri));
        onProgress?.((index + 1) / photoFiles.length);
      }
    } catch (error) {
      await releasePhotoFiles(fileUris);
      throw error;
    }
  }

  return {
    storePhotoFiles,
    releasePhotoFiles,
    releaseAllPhotoFiles,
    deleteQueuedFiles,
  };
}
