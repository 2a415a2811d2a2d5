import {readFileSync} from 'node:fs';
import {runInNewContext} from 'node:vm';

import {createTestConnection} from '../support/fakes/testConnection';

// This asm.js build inspects its globals, and fails to link against Jest's.
const {Database} = runInNewContext(
  `${readFileSync(require.resolve('sql.js-legacy'), 'utf8')}; SQL`,
  // The heap cannot grow, and holds every database that a test file leaves open.
  {print: console.log, Module: {TOTAL_MEMORY: 2 ** 28}},
);

const TYPED_BINDING_VERBS = ['insert', 'update', 'delete'];

/** Android's `rawQuery` takes only strings. */
function bindAsText(parameter) {
  return parameter === null ? '' : String(parameter);
}

/**
 * Android tracks transactions apart from SQLite, and forgets one even when its
 * COMMIT or ROLLBACK fails.
 */
function createAndroidSession(connection) {
  let isInTransaction = false;
  return {
    close: connection.close,
    async execute(sql, parameters) {
      const verb = sql.trim().split(/\s/)[0].toLowerCase();
      if (verb === 'begin') {
        await connection.execute('BEGIN EXCLUSIVE');
        isInTransaction = true;
        return {};
      }
      if (verb === 'commit' || verb === 'rollback') {
        if (!isInTransaction) {
          throw new Error('There is no current transaction');
        }
        isInTransaction = false;
        await connection.execute(verb);
        return {};
      }
      if (TYPED_BINDING_VERBS.includes(verb)) {
        await connection.execute(sql, parameters);
        return {};
      }
      const rows = await connection.execute(sql, parameters.map(bindAsText));
      return rows.length > 0 ? {rows} : {};
    },
  };
}

/** The contents of each closed database, by name. */
export const databaseFiles = new Map();
const sessions = new Map();

/** The Android native module of react-native-sqlite-storage, on SQLite 3.8.7. */
export const fakeAndroidSqlite = {
  async open({name}, onSuccess, onError) {
    const connection = createTestConnection(
      new Database(databaseFiles.get(name)),
      contents => {
        databaseFiles.set(name, contents);
      },
    );
    try {
      await connection.execute(
        'CREATE TABLE IF NOT EXISTS android_metadata (locale TEXT)',
      );
    } catch (error) {
      onError(`Can't open database.${error}`);
      return;
    }
    sessions.set(name, createAndroidSession(connection));
    onSuccess('Database opened');
  },

  async close({path}, onSuccess) {
    await sessions.get(path).close();
    sessions.delete(path);
    onSuccess('database removed');
  },

  async backgroundExecuteSqlBatch({dbargs, executes}, onSuccess) {
    const session = sessions.get(dbargs.dbname);
    const results = [];
    for (const {sql, params} of executes) {
      results.push(
        await session.execute(sql, params).then(
          result => ({type: 'success', result}),
          error => ({type: 'error', result: {message: error.message}}),
        ),
      );
    }
    onSuccess(results);
  },
};
