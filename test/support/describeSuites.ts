import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const SUITE_SUFFIX_PATTERN = /\.suite\.tsx?$/;

/**
 * Runs each `*.suite.ts` and `*.suite.tsx` in `directory` as a `describe` block.
 * Jest loads the app and SQLite anew for each test file, which takes as long as
 * ten tests. A suite that mocks a module needs a test file of its own.
 */
export function describeSuites(directory: string) {
  const suiteNames = readdirSync(directory)
    .filter(fileName => SUITE_SUFFIX_PATTERN.test(fileName))
    .map(fileName => fileName.replace(SUITE_SUFFIX_PATTERN, ''));

  describe.each(suiteNames)('%s', suiteName => {
    require(join(directory, `${suiteName}.suite`));
  });
}
