import {describe} from 'node:test';

import {isFullyVisible} from './support/layoutChecks.mjs';
import {waitForStableLayout} from './support/pageState.mjs';
import {setUpServer} from './support/previewSuite.mjs';
import {PROFILES} from './support/profiles.mjs';
import {assertScenes, SUITE_OPTIONS} from './support/sceneSuite.mjs';

const KEYBOARD_HEIGHT = 280;
const LONGEST_TEXTS = [
  ['bags.label', 'NORTH-COVE-GROUP-014'],
  ['bags.label', 'W'.repeat(20)],
  ['bags.weight', '49.5'],
  ['bags.pieces', '10000'],
];

async function isShownAsText(app, text) {
  const element = app.page.getByText(text, {exact: true});
  return (
    (await element.count()) === 1 &&
    element.evaluate(node => node.scrollHeight <= node.clientHeight + 1)
  );
}

async function findClippedValues(app) {
  const problems = [];
  for (const [key, text] of LONGEST_TEXTS) {
    await app.enterText(key, text);
    const field = await app.findField(key);
    const isOverflowing = await field.evaluate(
      input => input.scrollWidth > input.clientWidth,
    );
    if (isOverflowing && !(await isShownAsText(app, text))) {
      problems.push(`${key} clips ${text}`);
    }
  }
  return problems;
}

async function findShrunkLabel(app) {
  const field = await app.findField('bags.label');
  const getFontSize = () =>
    field.evaluate(input => window.getComputedStyle(input).fontSize);
  const expectedFontSize = await getFontSize();
  await app.enterText('bags.label', 'W'.repeat(20));
  const fontSize = await getFontSize();
  return fontSize === expectedFontSize ? [] : [`label shrinks to ${fontSize}`];
}

async function findUnevenFields(app) {
  // The input lies in a row, which lies in the box.
  const labelBox = (await app.findField('bags.label')).locator('../..');
  const sectionBox = await app.findControl('common.section');
  const {height} = await labelBox.boundingBox();
  const {height: expectedHeight} = await sectionBox.boundingBox();
  return height === expectedHeight
    ? []
    : [`label is ${height} dp high, section ${expectedHeight} dp`];
}

/** The keyboard is emulated by removing its height from the window. */
async function findFieldsHiddenAfterSave(app) {
  const {width, height} = app.page.viewportSize();
  await app.page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});
  await app.enterText('bags.label', 'N-014');
  await app.enterText('common.notes', 'Pallet boards');
  await app.pressControl('bags.saveAndNew');
  await app.waitForText('common.edit');
  await app.waitForText('bags.continueLabel', {label: 'N-015'});
  await waitForStableLayout(app.page);

  const elements = {
    label: await app.findField('bags.label'),
    section: await app.findControl('common.section'),
    weight: await app.findField('bags.weight'),
  };
  const problems = [];
  for (const [name, element] of Object.entries(elements)) {
    if (!(await isFullyVisible(element))) {
      problems.push(`${name} is not fully visible`);
    }
  }
  return problems;
}

describe('bag form', () => {
  const getPreview = setUpServer({bundleMode: 'production'});
  const sceneNames = ['bag-form'];

  for (const name of ['german', 'large-text']) {
    describe(`shows the longest values whole (${name})`, SUITE_OPTIONS, () => {
      assertScenes(
        {getPreview, sceneNames, profile: PROFILES[name]},
        findClippedValues,
      );
    });
  }

  describe('keeps the font size of a long label', () => {
    assertScenes(
      {getPreview, sceneNames, profile: PROFILES['large-text']},
      findShrunkLabel,
    );
  });

  describe('gives the label the height of a long section name', () => {
    assertScenes(
      {getPreview, sceneNames, profile: PROFILES['long-names']},
      findUnevenFields,
    );
  });

  describe('shows the new label and section after Save and new', () => {
    assertScenes(
      {getPreview, sceneNames, profile: PROFILES.small},
      findFieldsHiddenAfterSave,
    );
  });
});
