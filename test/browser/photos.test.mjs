/* eslint-env browser */
import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {waitForStableLayout} from './support/pageState.mjs';
import {setUpApp} from './support/previewSuite.mjs';

const SIZES = {
  landscape: [800, 600],
  portrait: [600, 800],
  panorama: [2000, 400],
  tall: [400, 1200],
};

/** Each edge of a test photo has a narrow band of its own colour. */
const EDGE_COLORS = {
  left: [255, 0, 0],
  right: [0, 255, 0],
  top: [255, 0, 255],
  bottom: [255, 255, 0],
};

/** Runs in the page. Returns a PNG in base64. */
function drawPhoto([[width, height], colors]) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  const band = 0.04 * Math.max(width, height);
  const rectangles = {
    left: [0, 0, band, height],
    right: [width - band, 0, band, height],
    top: [band, 0, width - 2 * band, band],
    bottom: [band, height - band, width - 2 * band, band],
  };
  context.fillRect(0, 0, width, height);
  for (const [edge, rectangle] of Object.entries(rectangles)) {
    context.fillStyle = `rgb(${colors[edge]})`;
    context.fillRect(...rectangle);
  }
  return canvas.toDataURL().split(',')[1];
}

/** Runs in the page. Lists the edges whose colour occurs in a screenshot. */
async function findEdges([base64, colors]) {
  const bytes = Uint8Array.from(atob(base64), text => text.charCodeAt(0));
  const image = await createImageBitmap(new Blob([bytes]));
  const context = new OffscreenCanvas(image.width, image.height).getContext(
    '2d',
  );
  context.drawImage(image, 0, 0);
  const {data} = context.getImageData(0, 0, image.width, image.height);
  const hasColor = (color, offset) =>
    color.every((value, index) => Math.abs(data[offset + index] - value) < 60);
  return Object.keys(colors).filter(edge =>
    data.some(
      (_, offset) => offset % 4 === 0 && hasColor(colors[edge], offset),
    ),
  );
}

async function listVisibleEdges(locator) {
  const page = locator.page();
  await waitForStableLayout(page);
  const screenshot = await locator.screenshot();
  return page.evaluate(findEdges, [screenshot.toString('base64'), EDGE_COLORS]);
}

async function assertWhole(locator) {
  assert.deepEqual(await listVisibleEdges(locator), Object.keys(EDGE_COLORS));
}

/** Adds a before and an after photo to a section that has none. */
async function addPhotos(app, shapes) {
  await app.pressControl({text: 'Spring cleanup*'});
  await app.pressControl({text: 'Slipway*'});
  for (const [kind, shape] of Object.entries(shapes)) {
    const base64 = await app.page.evaluate(drawPhoto, [
      SIZES[shape],
      EDGE_COLORS,
    ]);
    await app.pressControl('photos.add');
    await app.pressControl(`photoKind.${kind}`);
    await app.chooseFile('photos.chooseFromGallery', {
      name: `${kind}.png`,
      mimeType: 'image/png',
      buffer: Buffer.from(base64, 'base64'),
    });
    await app.findControl(`photos.name.${kind}`, {time: '*'});
  }
}

/** Moves each finger in steps from its first point to its second. */
async function moveFingers(page, paths, stepCount = 8) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, fraction) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(([[x, y], [endX, endY]], id) => ({
        id,
        x: x + (endX - x) * fraction,
        y: y + (endY - y) * fraction,
      })),
    });
  await sendTouch('touchStart', 0);
  for (let step = 1; step <= stepCount; step++) {
    await sendTouch('touchMove', step / stepCount);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

const createPath = (x, endX) => [
  [x, 340],
  [endX, 340],
];

describe('photos', () => {
  const withApp = setUpApp();

  for (const [before, after] of [
    ['landscape', 'landscape'],
    ['landscape', 'portrait'],
    ['tall', 'panorama'],
  ]) {
    it(`Compare shows a ${before} and a ${after} photo whole in both modes`, () =>
      withApp({}, async app => {
        await addPhotos(app, {before, after});
        await app.pressControl('photos.compare');

        await assertWhole(await app.findControl({text: 'Before · *'}));
        await assertWhole(await app.findControl({text: 'After · *'}));

        await app.pressControl('photos.swipe');
        const frame = app.page.getByRole('slider');
        const {width} = await frame.boundingBox();
        for (const x of [1, width - 1]) {
          await frame.click({position: {x, y: 40}});
          await assertWhole(frame);
        }
      }));
  }

  function withViewer(run) {
    return withApp({}, async app => {
      await addPhotos(app, {before: 'landscape', after: 'portrait'});
      await app.pressControl('photos.name.before', {time: '*'});
      // Waits until the screen accepts touches.
      await (await app.findControl('photos.zoomIn')).click({trial: true});
      const frame = app.page
        .getByRole('img', {name: /^Before photo/})
        .locator('..');
      await run(app, frame);
    });
  }

  it('a swipe in the viewer shows the next photo', () =>
    withViewer(async app => {
      await moveFingers(app.page, [createPath(330, 60)]);

      await app.waitForText('photos.position', {position: 2, total: 2});
    }));

  it('a double tap zooms in on the tapped edge', () =>
    withViewer(async (app, frame) => {
      await app.page.mouse.dblclick(5, 340, {delay: 20});

      await app.findControl('photos.zoomOut');
      await app.page.waitForTimeout(300);
      const edges = await listVisibleEdges(frame);
      assert.ok(edges.includes('left') && !edges.includes('right'), `${edges}`);
    }));

  it('a pinch zooms in, and a drag then moves the photo', () =>
    withViewer(async (app, frame) => {
      await moveFingers(app.page, [createPath(165, 95), createPath(225, 295)]);
      await app.findControl('photos.zoomOut');
      assert.ok(!(await listVisibleEdges(frame)).includes('right'));

      for (let count = 0; count < 3; count++) {
        await moveFingers(app.page, [createPath(380, 10)]);
      }

      assert.ok((await listVisibleEdges(frame)).includes('right'));
    }));
});
