import {describe} from 'node:test';

import {findAxeViolations} from './support/axe.mjs';
import {waitForStableLayout} from './support/pageState.mjs';
import {setUpServer} from './support/previewSuite.mjs';
import {PROFILES} from './support/profiles.mjs';
import {assertScenes, SUITE_OPTIONS} from './support/sceneSuite.mjs';

/** Each main screen, and one scene for each kind of sheet, notice and toast. */
const SCENE_NAMES = [
  'disclaimer',
  'events-empty',
  'event-form-invalid',
  'settings',
  'settings-language-sheet',
  'restore-contents',
  'startup-failure',
  'restore-damaged-photo',
  'restore-different',
  'reporter',
  'events',
  'events-delete-dialog',
  'event-form-place-suggestions',
  'statistics',
  'statistics-range',
  'place',
  'place-section-sheet',
  'summary',
  'summary-export-sheet',
  'event-closed',
  'bags-error',
  'sections',
  'section',
  'section-form-edit',
  'photo',
  'compare',
  'compare-swipe',
  'compare-visits',
  'photo-time-sheet',
  'photos-sheet',
  'sections-reorder',
  'section-new',
  'inspections',
  'inspection-form-repeat',
  'bags',
  'bags-selection',
  'bag-handed-over',
  'weighing-form',
  'hazards',
  'hazard-form',
  'bag-form',
  'bag-form-saved',
  'bag-batch-form-filled',
  'form-photo-unreadable',
  'handover-selected',
  'past-handover',
  'handover-correction-form',
  'handover-undone',
  'undone-handover',
  'issues',
  'issue-left',
  'issue-earlier',
  'issues-earlier',
  'events-backup-notice',
  'restore-failed',
  'statistics-empty',
  'statistics-figures-sheet',
  'export-loading',
  'bag-form-estimated',
  'bag-form-custom-label',
  'handover-left-sheet',
  'photo-unsaved',
];

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({colorScheme});
  await waitForStableLayout(page);
}

describe('no axe violation in light or dark', SUITE_OPTIONS, () => {
  const getPreview = setUpServer({bundleMode: 'development'});

  assertScenes(
    {getPreview, profile: PROFILES.light, sceneNames: SCENE_NAMES},
    async ({page}) => {
      const violations = await findAxeViolations(page);
      await setColorScheme(page, 'dark');
      const darkViolations = await findAxeViolations(page, ['color-contrast']);
      await setColorScheme(page, 'light');
      return [...violations, ...darkViolations.map(text => `dark: ${text}`)];
    },
  );
});
