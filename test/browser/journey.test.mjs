import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {setUpApp} from './support/previewSuite.mjs';

async function createEvent(app) {
  await app.pressControl('shell.acceptDisclaimer');
  await app.pressControl('events.create');
  await app.enterText('common.name', 'Autumn cleanup');
  await app.pressControl('common.date');
  await app.page.locator('input[type=date]').fill('2026-10-03');
  await app.pressControl('common.done');
  await app.enterText('events.place', 'Gull Bay');
  await app.pressControl('common.save');
}

async function addSectionWithPhoto(app) {
  await app.pressControl('sections.add');
  await app.enterText('common.name', 'North cove');
  await app.pressControl('photos.add');
  await app.choosePhoto('photos.take');
  await app.findControl('photos.name.before', {time: '*'});
  await app.pressControl('common.save');
}

async function logItems(app) {
  await app.pressControl('eventTransition.start');
  await app.openTab('events.tab.Bags');
  await app.pressControl('bags.add');
  await app.enterText('bags.weight', '3,5');
  await app.enterText('bags.pieces', '40');
  await app.pressControl('bags.saveAndNew');
  await app.waitForText('common.saved', {name: 'B-001'});
  await app.enterText('bags.weight', '4');
  await app.enterText('bags.pieces', '25');
  await app.pressControl('common.save');

  await app.openTab('hazards.listTitle');
  await app.pressControl('hazards.add');
  await app.pressControl('hazardCategory.sharps');
  await app.enterText('hazards.count', '2');
  await app.pressControl('common.secured');
  await app.pressControl('common.save');
}

async function handOverItems(app) {
  await app.openTab('events.tab.Handover');
  await app.enterText('handover.recipient', 'Municipal crew');
  await app.pressControl('handover.selectAllReady');
  await app.pressControl({text: 'Sharps × 2'});
  await app.pressControl('handover.confirm');
  await app.waitForText('handover.allHandedOverTitle');
}

async function inspectSection(app) {
  await app.openTab('events.tab.Sections');
  await app.pressControl({text: 'North cove'});
  await app.pressControl('sections.markCleaned');
  await app.pressControl('sections.startInspection');
  await app.pressControl('inspectionResult.clean');
  await app.pressControl('common.save');
  await app.waitForText('sectionStatus.inspected_clean');
  await app.pressControl('common.back');
}

async function shareTextReport(app) {
  await app.openTab('events.tab.Summary');
  await app.pressControl('summary.export.title');
  await app.pressControl('summary.export.text');
  const dialog = app.page.getByRole('dialog', {name: 'Shared text'});
  const report = await dialog.locator('pre').textContent();
  await dialog.getByRole('button').click();
  return report;
}

describe('a complete cleanup', () => {
  const withApp = setUpApp();

  it('runs from the first launch to Close and persists across a reload', () =>
    withApp({sampleData: ''}, async app => {
      await createEvent(app);
      await addSectionWithPhoto(app);
      await logItems(app);
      await handOverItems(app);
      await inspectSection(app);
      await app.pressControl('eventTransition.finish');
      const report = await shareTextReport(app);
      await app.pressControl('eventTransition.close');
      await app.pressControl('common.done');
      await app.waitForText('eventStatus.closed');

      await app.page.reload();

      for (const expected of [
        /Gull Bay/,
        /3 Oct(ober)? 2026/,
        /7\.5\skg/,
        /Municipal crew/,
      ]) {
        assert.match(report, expected);
      }
      await app.pressControl({text: 'Autumn cleanup'});
      await app.waitForText('eventStatus.closed');
      await app.waitForText({text: '7.5'});
      await app.pressControl({text: 'North cove'});
      await app.waitForText('sectionStatus.inspected_clean');
      const photo = await app.findControl('photos.name.before', {time: '*'});
      const photoWidth = await photo.locator('img').evaluate(async image => {
        await image.decode();
        return image.naturalWidth;
      });
      assert.equal(photoWidth, app.page.viewportSize().width);
    }));
});
