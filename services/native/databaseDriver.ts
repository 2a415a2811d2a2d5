import {Platform} from 'react-native';
import RNFS from 'react-native-fs';

import type {DatabaseDriver} from '../types';
import {openSqliteConnection} from './sqliteConnection';

const DATABASE_NAME = 'strandline.db';
const FILE_SUFFIXES = ['', '-journal', '-wal'];

/** Returns the directory of react-native-sqlite-storage's `default` location. */
function getDatabaseDirectory(): string {
  return Platform.OS === 'ios'
    ? `${RNFS.LibraryDirectoryPath}/LocalDatabase`
    : RNFS.DocumentDirectoryPath.replace(/files$/, 'databases');
}

async function listFilePaths(): Promise<string[]> {
  const paths = FILE_SUFFIXES.map(
    suffix => `${getDatabaseDirectory()}/${DATABASE_NAME}${suffix}`,
  );
  const existsFlags = await Promise.all(paths.map(path => RNFS.exists(path)));
  return paths.filter((_path, index) => existsFlags[index]);
}

export const databaseDriver: DatabaseDriver = {
  open: () => openSqliteConnection(DATABASE_NAME),
  listFilePaths,
};
