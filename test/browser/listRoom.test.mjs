import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {openActiveEvent, openTab} from './scenes/steps.mjs';
import {scrollContent, waitForStableLayout} from './support/pageState.mjs';
import {setUpApp} from './support/previewSuite.mjs';

const COLLAPSED_HEADER_HEIGHT = 56;

/** Counts the checkboxes whose top and bottom edges can both be touched. */
function countVisibleRows() {
  return [...document.querySelectorAll('[role=checkbox]')].filter(row => {
    const {x, y, width, height} = row.getBoundingClientRect();
    return [y + 1, y + height - 1].every(edge =>
      row.contains(document.elementFromPoint(x + width / 2, edge)),
    );
  }).length;
}

/** The top edge of the vertical list that is shown. */
function getListTop() {
  const list = [...document.querySelectorAll('div')].find(
    element =>
      element.scrollTop > 0 &&
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true]'),
  );
  return list.getBoundingClientRect().top;
}

describe('room for the lists at 390×844', () => {
  const withApp = setUpApp();

  it('shows at least seven rows of the Handover tab without scrolling', () =>
    withApp({}, async app => {
      await openActiveEvent(app);
      await openTab('Handover')(app);
      // Undoing and deleting a handover returns its 12 bags to the checklist.
      await app.pressControl({text: '12 *kg'});
      await app.pressControl('handover.undo');
      await app.waitForText('handover.keep');
      await app.pressControl('handover.undo');
      await app.pressControl('common.delete');
      await app.waitForText('handover.deleteMessage');
      await app.pressControl('common.delete');
      await app.waitForText('handover.deleted');
      await app.page
        .getByText('Undone handover deleted')
        .waitFor({state: 'detached'});

      const rowCount = await app.page.evaluate(countVisibleRows);
      assert.ok(rowCount >= 7, `rowCount is ${rowCount}`);
    }));

  it('gives a scrolled list the height of the header’s totals', () =>
    withApp({}, async app => {
      await openActiveEvent(app);
      await openTab('Bags')(app);
      await app.waitUntilIdle();

      await scrollContent(app.page, 'down');
      await waitForStableLayout(app.page);

      assert.equal(
        await app.page.evaluate(getListTop),
        COLLAPSED_HEADER_HEIGHT,
      );
    }));
});
