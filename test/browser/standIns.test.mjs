import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {describe, it} from 'node:test';

import {setPreviewOption} from './support/pageState.mjs';
import {setUpApp} from './support/previewSuite.mjs';

async function downloadFile(app, label) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressControl(label),
  ]);
  const buffer = await readFile(await download.path());
  return {name: download.suggestedFilename(), buffer};
}

async function openExportMenu(app) {
  await app.pressControl({text: 'Spring cleanup'});
  await app.openTab('events.tab.Summary');
  await app.pressControl('summary.export.title');
}

async function openPhotoSheet(app) {
  await app.pressControl({text: 'Spring cleanup'});
  await app.pressControl('sections.add');
  await app.pressControl('photos.add');
}

describe('preview stand-ins', () => {
  const withApp = setUpApp();

  it('downloads the CSV with one row for each bag', () =>
    withApp({}, async app => {
      await openExportMenu(app);

      const {name, buffer} = await downloadFile(app, 'summary.export.bagsCsv');

      assert.match(name, /Spring-cleanup.*\.csv$/);
      assert.equal(buffer.toString().match(/B-\d{3}/g).length, 43);
    }));

  it('downloads the PDF report as printable HTML', () =>
    withApp({}, async app => {
      await openExportMenu(app);

      const {name, buffer} = await downloadFile(app, 'summary.export.pdf');

      assert.match(name, /\.pdf\.html$/);
      assert.match(buffer.toString(), /North cove.*data:image\/jpeg/s);
    }));

  it('restores a downloaded backup into a fresh install', async () => {
    let backup;
    await withApp({}, async app => {
      await app.pressControl('settings.title');
      backup = await downloadFile(app, 'settings.saveBackup');
    });

    await withApp({sampleData: ''}, async app => {
      await app.pressControl('shell.acceptDisclaimer');
      await app.pressControl('settings.title');
      await app.pressControl('settings.restore');
      await app.chooseFile('backup.restore.chooseFile', {
        ...backup,
        mimeType: 'application/zip',
      });
      await app.pressControl('backup.restore.confirm', {count: 21});
      await app.pressControl('backup.restore.showEvents');

      await app.pressControl({text: '199.2*kg'});
      const row = await app.findControl({text: 'North cove'});
      await row.locator('img').evaluate(image => image.decode());
    });
  });

  it('offers the gallery when camera=denied', () =>
    withApp({camera: 'denied'}, async app => {
      await openPhotoSheet(app);
      await app.waitForText('photos.permissionTitle');

      await app.choosePhoto('photos.chooseFromGallery');

      await app.findControl('photos.name.before', {time: '*'});
    }));

  it('blocks a floating button during the double-tap guard', () =>
    withApp({}, async app => {
      await app.pressControl({text: 'Spring cleanup'});
      await app.openTab('events.tab.Summary');
      const button = await app.findControl('summary.export.title');

      const pointerEvents = await button.evaluate(async element => {
        element.click();
        await Promise.resolve();
        return element.ownerDocument.defaultView.getComputedStyle(element)
          .pointerEvents;
      });

      assert.equal(pointerEvents, 'none');
    }));

  it('reports an unsaved photo when storage=full', () =>
    withApp({storage: 'full'}, async app => {
      await openPhotoSheet(app);

      await app.choosePhoto('photos.take');

      await app.waitForText('photos.failure.storage');
    }));

  it('saves a form once database=failedWrites is removed', () =>
    withApp({database: 'failedWrites'}, async app => {
      await app.pressControl('events.create');
      await app.enterText('common.name', 'Autumn cleanup');
      await app.pressControl('common.save');
      await app.waitForText('error.writeFailed');

      await setPreviewOption(app.page, 'database', '');
      await app.pressControl('common.save');

      await app.waitForText('common.saved', {name: 'Autumn cleanup'});
    }));
});
