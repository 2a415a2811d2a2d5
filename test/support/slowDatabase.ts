import type {FakeServices} from './fakeServices';

/**
 * Call before the launch. The returned function suspends the statements that
 * match `pattern`, until the function that it returns is called.
 */
export function makeDatabasePausable({database}: FakeServices) {
  let pause: {pattern: RegExp; end: Promise<void>} | undefined;
  const {open} = database;
  database.open = async () => {
    const connection = await open();
    return {
      ...connection,
      async execute(sql, parameters) {
        if (pause?.pattern.test(sql)) {
          await pause.end;
        }
        return connection.execute(sql, parameters);
      },
    };
  };
  return (pattern: RegExp) => {
    let resume = () => {};
    pause = {pattern, end: new Promise(resolve => (resume = resolve))};
    return resume;
  };
}
