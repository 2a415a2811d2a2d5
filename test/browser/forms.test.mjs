import {describe} from 'node:test';

import {isFullyVisible} from './support/layoutChecks.mjs';
import {waitForStableLayout} from './support/pageState.mjs';
import {setUpServer} from './support/previewSuite.mjs';
import {PROFILES} from './support/profiles.mjs';
import {assertScenes, SUITE_OPTIONS} from './support/sceneSuite.mjs';

const KEYBOARD_HEIGHT = 280;
const SAVE = ['common.save'];
const SAVE_AND_NEW = ['common.save', 'bags.saveAndNew'];

/** For each form's scene: the keys of its last text field and of its buttons. */
const FORMS = {
  'event-form': {field: 'common.notes', buttons: SAVE},
  'section-form': {field: 'sections.hazardNotes', buttons: SAVE_AND_NEW},
  'bag-form': {field: 'common.notes', buttons: SAVE_AND_NEW},
  'bag-batch-form': {field: 'common.notes', buttons: SAVE},
  'bag-form-edit': {field: 'common.notes', buttons: SAVE},
  'bag-handed-over': {field: 'common.notes', buttons: ['bags.item.saveNotes']},
  'weighing-form': {
    field: 'bags.pieces',
    buttons: ['bags.weighing.skip', 'bags.weighing.saveAndNext'],
  },
  'hazard-form': {field: 'common.notes', buttons: SAVE},
  'inspection-form': {field: 'common.notes', buttons: SAVE},
  handover: {
    field: 'handover.recipient',
    buttons: ['handover.markLeft', 'handover.confirm'],
  },
  'handover-time-sheet': {field: 'common.notes', buttons: ['common.done']},
  'handover-left-sheet': {
    field: 'handover.leftReason',
    buttons: ['handover.markLeft'],
  },
  'handover-correction-form': {field: 'common.notes', buttons: SAVE},
  'issue-left': {field: 'issues.note', buttons: ['issues.resolve']},
};

async function findButtonProblems(app, sceneName) {
  const problems = [];
  for (const key of FORMS[sceneName].buttons) {
    const button = await app.findControl(key);
    // A footer does not scroll; a sheet's buttons scroll with its content.
    if (sceneName.endsWith('-sheet')) {
      await button.evaluate(element => element.scrollIntoView());
    }
    if (!(await isFullyVisible(button))) {
      problems.push(`${key} is not fully visible`);
    }
  }
  return problems;
}

/** The keyboard is emulated by removing its height from the window. */
async function findKeyboardProblems(app, sceneName) {
  const {page} = app;
  const {width, height} = page.viewportSize();
  const key = FORMS[sceneName].field;
  const field = await app.findField(key);
  await field.click();
  await page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});
  await waitForStableLayout(page);

  const problems = (await isFullyVisible(field))
    ? []
    : [`${key} is not fully visible`];
  problems.push(...(await findButtonProblems(app, sceneName)));

  await page.setViewportSize({width, height});
  return problems;
}

async function findHiddenAlert({page}) {
  return (await isFullyVisible(
    page.getByRole('alert').filter({hasText: 'IMG_0042'}),
  ))
    ? []
    : ['the photo failure is not fully visible'];
}

// layout.test.mjs checks that the buttons' labels are whole.
describe('forms', () => {
  const getPreview = setUpServer({bundleMode: 'production'});
  const sceneNames = Object.keys(FORMS);

  describe(
    'buttons are fully visible at 200% text and 320 dp',
    SUITE_OPTIONS,
    () => {
      assertScenes(
        {getPreview, sceneNames, profile: PROFILES['large-text']},
        findButtonProblems,
      );
    },
  );

  describe('a photo failure scrolls into view at 200% text', () => {
    assertScenes(
      {
        getPreview,
        sceneNames: ['form-photo-unreadable'],
        profile: PROFILES['large-text'],
      },
      findHiddenAlert,
    );
  });

  describe('field and buttons stay above the keyboard', SUITE_OPTIONS, () => {
    assertScenes(
      {getPreview, sceneNames, profile: PROFILES.small},
      findKeyboardProblems,
    );
  });
});
