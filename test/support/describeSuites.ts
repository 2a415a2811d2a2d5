// Its hooks must apply to every suite, not only to the first that imports it.
import './app';

import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const SUITE_SUFFIX = '.suite.tsx';

/**
 * Runs each `*.suite.tsx` in `directory` as a `describe` block. Jest loads and
 * compiles the app anew for each test file, which takes as long as ten screen
 * tests. A suite that mocks a module needs a test file of its own.
 */
export function describeSuites(directory: string) {
  const suiteNames = readdirSync(directory)
    .filter(fileName => fileName.endsWith(SUITE_SUFFIX))
    .map(fileName => fileName.replace(SUITE_SUFFIX, ''));

  describe.each(suiteNames)('%s', suiteName => {
    require(join(directory, suiteName + SUITE_SUFFIX));
  });
}
