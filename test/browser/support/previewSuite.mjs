import assert from 'node:assert/strict';
import {after, before} from 'node:test';

import {openApp} from './appDriver.mjs';
import {startPreview} from './preview.mjs';
import {PROFILES} from './profiles.mjs';

/** Runs the preview for the tests of one suite. Returns a getter for it. */
export function setUpServer(options) {
  let preview;
  before(async () => {
    preview = await startPreview(options);
  });
  after(() => preview?.stop());
  return () => preview;
}

/** Fails on any console warning, console error or request to another host. */
async function runAndClose({page, problems}, run) {
  try {
    await run();
  } finally {
    await page.context().close();
    assert.deepEqual(problems, []);
  }
}

/** Returns `withPage(options, run)`, which opens the server of `npm run dev`. */
export function setUpPreview() {
  const getPreview = setUpServer();
  return async function withPage(options, run) {
    const session = await getPreview().openPage(options);
    await runAndClose(session, () => run(session.page));
  };
}

/** Returns `withApp(query, run)`, which passes a fresh install's driver. */
export function setUpApp() {
  const getPreview = setUpServer({bundleMode: 'development'});
  return async function withApp(query, run) {
    const app = await openApp(getPreview(), PROFILES.light, query);
    await runAndClose(app, () => run(app));
  };
}
