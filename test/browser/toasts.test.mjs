/* eslint-env browser */
import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {runFlow} from './scenes/index.mjs';
import {
  enterText,
  openActiveEvent,
  openTab,
  pressControl,
  pressRecord,
} from './scenes/steps.mjs';
import {setUpServer} from './support/previewSuite.mjs';
import {PROFILES} from './support/profiles.mjs';

const TOAST_PROFILES = {
  'in German at 200% and 320 dp': {...PROFILES['large-text'], locale: 'de-DE'},
  'at 360×640': PROFILES.small,
};

/** Each list of steps ends with a toast that stays for its action. */
const TOAST_STEPS = {
  'a saved bag': [
    openTab('Bags'),
    pressControl('bags.add'),
    enterText('bags.weight', '6'),
    pressControl('bags.saveAndNew'),
  ],
  'a handover': [
    openTab('Handover'),
    enterText('handover.recipient', 'Harbour office'),
    pressRecord('B-042'),
    pressControl('handover.confirm'),
  ],
};

/** Runs in the page. Names the fields and chips that are drawn beneath `toast`. */
function listCoveredFields(toast) {
  const {left, right, top, bottom} = toast.getBoundingClientRect();
  const fields = new Set();
  for (let y = top + 1; y < bottom; y += 4) {
    for (let x = left + 1; x < right; x += 16) {
      document
        .elementsFromPoint(x, y)
        .filter(element =>
          element.matches(
            'input, textarea, [role=radio], [role=button][aria-label]',
          ),
        )
        .forEach(field => fields.add(field.ariaLabel));
    }
  }
  return [...fields];
}

describe('toasts', {concurrency: 4}, () => {
  const getPreview = setUpServer({bundleMode: 'production'});

  for (const [subject, steps] of Object.entries(TOAST_STEPS)) {
    for (const [profileName, profile] of Object.entries(TOAST_PROFILES)) {
      it(`cover no field after ${subject} ${profileName}`, () => {
        const flow = {scenes: {toast: [openActiveEvent, ...steps]}};
        return runFlow(
          {preview: getPreview(), profile, flow, isSelected: () => true},
          async app => {
            const toast = app.page.getByRole('status');
            // A guarded screen is hidden from hit testing.
            await toast.hover();

            assert.deepEqual(await toast.evaluate(listCoveredFields), []);
          },
        );
      });
    }
  }
});
