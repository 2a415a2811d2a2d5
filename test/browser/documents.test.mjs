import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';

import {setUpApp} from './support/previewSuite.mjs';

const withApp = setUpApp();

/** In CSS pixels, within the margins. */
const LETTER_CONTENT_SIZE = {width: 709, height: 949};

async function openSampleSummary(app) {
  await app.pressControl({text: 'Spring cleanup*'});
  await app.openTab('events.tab.Summary');
}

/** Returns a page with the HTML that the printer stand-in has received. */
async function openPdfReport(app) {
  await app.pressControl('summary.export.title');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressControl('summary.export.pdf'),
  ]);
  const page = await app.page.context().newPage();
  await page.setContent(await readFile(await download.path(), 'utf8'));
  return page;
}

async function countPages(page) {
  const pdf = await page.pdf({preferCSSPageSize: true});
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('the PDF report of the sample cleanup has four pages', () =>
  withApp({}, async app => {
    await openSampleSummary(app);
    const page = await openPdfReport(app);

    assert.equal(await countPages(page), 4);
  }));

test('four tables of bags without notes fit a Letter page', () =>
  withApp({}, async app => {
    await openSampleSummary(app);
    const page = await openPdfReport(app);
    await page.setViewportSize(LETTER_CONTENT_SIZE);

    const height = await page
      .locator('table', {hasText: 'B-001'})
      .evaluate(table => {
        table
          .querySelectorAll('tr:has(.row-note)')
          .forEach(row => row.remove());
        return table.offsetHeight;
      });

    assert.ok(4 * height <= LETTER_CONTENT_SIZE.height);
  }));

for (const [subject, label] of [
  ['all time', 'statistics.allTime'],
  ['a place', {text: 'Gull Bay, north*'}],
]) {
  test(`the PDF report of ${subject} has at most two pages with long names`, () =>
    withApp({sampleData: 'longNames'}, async app => {
      await app.pressControl('statistics.title');
      await app.pressControl(label);
      const page = await openPdfReport(app);

      assert.ok((await countPages(page)) <= 2);
    }));
}

test('the PDF report shows every photo at its own proportions', () =>
  withApp({}, async app => {
    await openSampleSummary(app);
    const page = await openPdfReport(app);

    const distortions = await page
      .locator('img')
      .evaluateAll(images =>
        images.map(image =>
          Math.abs(
            image.width / image.height -
              image.naturalWidth / image.naturalHeight,
          ),
        ),
      );

    assert.equal(distortions.length, 14);
    assert.ok(Math.max(...distortions) < 0.01);
  }));

for (const fontScale of [1, 2]) {
  test(`the chart by section keeps "Strandpromenade" on one line at 320 dp and font scale ${fontScale}`, () =>
    withApp({fontScale}, async app => {
      await app.page.setViewportSize({width: 320, height: 640});
      await app.pressControl({text: 'Spring cleanup*'});
      await app.pressControl('sections.add');
      await app.enterText('common.name', 'Strandpromenade');
      await app.pressControl('common.save');
      await app.waitForText('common.saved', {name: 'Strandpromenade'});
      await app.openTab('events.tab.Summary');
      const name = app.page
        .getByRole('img', {name: /^Strandpromenade/})
        .getByText('Strandpromenade');

      const lineCount = await name.evaluate(element => {
        const range = document.createRange();
        range.selectNodeContents(element);
        return range.getClientRects().length;
      });

      assert.equal(lineCount, 1);
    }));
}
