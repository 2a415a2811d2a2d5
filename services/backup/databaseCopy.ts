import {getCalendarDate} from '../../models/time';
import {createFileName} from '../export/fileNames';
import type {ProgressListener, Services} from '../types';
import {saveArchive} from './saveArchive';

/**
 * Saves the database files, unchanged, as one zip file. The database must be
 * closed. Returns false on cancel.
 */
export function saveDatabaseCopy(
  services: Services,
  documentName: string,
  onProgress: ProgressListener,
): Promise<boolean> {
  const {database, files, clock} = services;

  async function copyDatabaseFiles(outputDirectory: string) {
    const paths = await database.listFilePaths();
    if (paths.length === 0) {
      throw new Error('No database file exists');
    }
    for (const path of paths) {
      await files.copyFile(path, `${outputDirectory}/${path.split('/').pop()}`);
    }
  }

  const date = getCalendarDate(clock.getTimestamp());
  const fileName = createFileName({documentName, date, extension: 'zip'});
  return saveArchive(services, fileName, copyDatabaseFiles, onProgress);
}
