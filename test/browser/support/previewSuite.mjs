import assert from 'node:assert/strict';
import {after, before} from 'node:test';

import {startPreview} from './preview.mjs';

/**
 * Runs the preview for the tests of one file. Returns `withPage(options, run)`,
 * which passes a fresh install to `run` and then fails on any console warning,
 * console error or request to another host.
 */
export function setUpPreview() {
  let preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview?.stop());

  return async function withPage(options, run) {
    const {page, problems} = await preview.openPage(options);
    try {
      await run(page);
    } finally {
      await page.context().close();
      assert.deepEqual(problems, []);
    }
  };
}
