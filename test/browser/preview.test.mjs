import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {setUpPreview} from './support/previewSuite.mjs';

const WIDE_VIEWPORT = {width: 1280, height: 900};

describe('preview', () => {
  const withPage = setUpPreview();

  it('starts as a fresh install, without controls in a phone-sized window', () =>
    withPage({}, async page => {
      await page.getByRole('button', {name: 'I understand'}).click();

      await page.getByText('No cleanups yet').waitFor();
      assert.equal(await page.getByText('Load sample cleanups').count(), 0);
    }));

  it('keeps records and photos after a reload', () =>
    withPage({query: {sampleData: 1}}, async page => {
      await page.getByText('Spring cleanup').waitFor();

      await page.goto('/');

      await page.getByText('Spring cleanup').click();
      const thumbnail = page.locator('img[src^="blob:"]').first();
      const imageWidth = await thumbnail.evaluate(async image => {
        await image.decode();
        return image.naturalWidth;
      });
      assert.equal(imageWidth, 900);
    }));

  it('does not duplicate sample data that is loaded twice', () =>
    withPage({query: {sampleData: 1}}, async page => {
      await page.getByText('Spring cleanup').waitFor();

      await page.reload();

      await page.getByText('199.2 kg').waitFor();
      assert.equal(await page.getByText('Spring cleanup').count(), 1);
    }));

  it('treats Escape as the Back button', () =>
    withPage({query: {sampleData: 1}}, async page => {
      await page.getByText('Spring cleanup').click();
      await page.getByText('North cove').waitFor();

      await page.keyboard.press('Escape');

      await page.getByText('Dune path sweep').waitFor();
    }));

  it('shows the app at phone size in a wide window', () =>
    withPage({viewport: WIDE_VIEWPORT}, async page => {
      const frame = page.locator('iframe');

      await frame.contentFrame().getByText('I understand').waitFor();
      const {width, height} = await frame.boundingBox();
      assert.deepEqual({width, height}, {width: 390, height: 844});
    }));

  it('returns to a fresh install when all data is erased', () =>
    withPage({viewport: WIDE_VIEWPORT}, async page => {
      const app = page.frameLocator('iframe');
      await page.getByText('Load sample cleanups').click();
      await app.getByText('Spring cleanup').waitFor();

      await page.getByText('Erase all data').click();

      await app.getByText('I understand').click();
      await app.getByText('No cleanups yet').waitFor();
    }));
});
