import {openSqliteConnection} from '../../services/native/sqliteConnection';
import {setDatabaseDriverFactory} from '../support/fakes/fakeDatabase';
import {databaseFiles} from './fakeAndroidSqlite';

jest.mock('react-native', () => ({
  NativeModules: {SQLite: require('./fakeAndroidSqlite').fakeAndroidSqlite},
}));

let databaseCount = 0;

setDatabaseDriverFactory((files, contents) => {
  databaseCount += 1;
  const name = `strandline-${databaseCount}.db`;
  if (contents) {
    databaseFiles.set(name, contents);
  }
  return {
    open: () => openSqliteConnection(name),
    async listFilePaths() {
      if (!databaseFiles.has(name)) {
        return [];
      }
      const path = `/app/databases/${name}`;
      files.writeBytes(path, databaseFiles.get(name));
      return [path];
    },
  };
});
