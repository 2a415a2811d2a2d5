import {describe} from 'node:test';

import {findAxeViolations} from './support/axe.mjs';
import {waitForStableLayout} from './support/pageState.mjs';
import {setUpServer} from './support/previewSuite.mjs';
import {PROFILES} from './support/profiles.mjs';
import {assertScenes, SUITE_OPTIONS} from './support/sceneSuite.mjs';

/** Resolves with the new scheme. */
async function toggleColorScheme(page) {
  const isDark = await page.evaluate(
    () => window.matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const colorScheme = isDark ? 'light' : 'dark';
  await page.emulateMedia({colorScheme});
  await waitForStableLayout(page);
  return colorScheme;
}

/** A toggle renders the whole app, so the next scene keeps the second scheme. */
async function findViolationsInBothSchemes({page}) {
  const violations = await findAxeViolations(page);
  const colorScheme = await toggleColorScheme(page);
  const contrastViolations = await findAxeViolations(page, ['color-contrast']);
  return [
    ...violations,
    ...contrastViolations.map(text => `${colorScheme}: ${text}`),
  ];
}

describe('no axe violation in light or dark', SUITE_OPTIONS, () => {
  const getPreview = setUpServer({bundleMode: 'development'});

  assertScenes(
    {getPreview, profile: PROFILES.light},
    findViolationsInBothSchemes,
  );
});
