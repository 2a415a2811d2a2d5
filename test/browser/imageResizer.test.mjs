/* eslint-env browser */
import assert from 'node:assert/strict';
import {describe, it} from 'node:test';

import {setUpPreview} from './support/previewSuite.mjs';

/** An APP1 segment whose only tag is Orientation (0x0112). */
function createExifSegment(orientation) {
  const hex = `ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return [...Buffer.from(hex.replaceAll(' ', ''), 'hex')];
}

/** Runs in the page. The input is black with a white top-left quadrant. */
async function resizeJpeg({width, height, exifSegment}) {
  const {createBrowserServices} = await import('/standIns/browserServices.ts');
  const {encodeJpeg} = await import('/standIns/canvasImageResizer.ts');
  const {files, imageResizer} = await createBrowserServices();

  const input = new OffscreenCanvas(width, height).getContext('2d');
  input.fillRect(0, 0, width, height);
  input.fillStyle = 'white';
  input.fillRect(0, 0, width / 2, height / 2);
  const jpeg = await encodeJpeg(input.canvas, 90);
  const inputPath = files.writeTemporaryFile(
    'input.jpg',
    Uint8Array.from([...jpeg.slice(0, 2), ...exifSegment, ...jpeg.slice(2)]),
  );

  const outputPath = await imageResizer.resizeImage(inputPath, {
    maxSide: 2048,
    quality: 70,
  });
  const image = await createImageBitmap(files.readBlob(outputPath));
  const output = new OffscreenCanvas(image.width, image.height).getContext(
    '2d',
    {willReadFrequently: true},
  );
  output.drawImage(image, 0, 0);
  const [topLeftRed] = output.getImageData(0, 0, 1, 1).data;
  const [topRightRed] = output.getImageData(image.width - 1, 0, 1, 1).data;
  return {
    width: image.width,
    height: image.height,
    isTopLeftWhite: topLeftRed > 127,
    isTopRightWhite: topRightRed > 127,
  };
}

/** Runs in the page. The input is transparent with a black left half. */
async function resizeTransparentPng() {
  const {createBrowserServices} = await import('/standIns/browserServices.ts');
  const {files, imageResizer} = await createBrowserServices();

  const context = new OffscreenCanvas(64, 64).getContext('2d', {
    willReadFrequently: true,
  });
  context.fillRect(0, 0, 32, 64);
  const png = await context.canvas.convertToBlob({type: 'image/png'});
  const outputPath = await imageResizer.resizeImage(
    files.writeTemporaryFile('a.png', new Uint8Array(await png.arrayBuffer())),
    {maxSide: 2048, quality: 70},
  );

  context.drawImage(await createImageBitmap(files.readBlob(outputPath)), 0, 0);
  const [leftRed] = context.getImageData(0, 0, 1, 1).data;
  const [rightRed] = context.getImageData(63, 0, 1, 1).data;
  return {isLeftWhite: leftRed > 250, isRightWhite: rightRed > 250};
}

describe('image resizer stand-in', () => {
  const withPage = setUpPreview();

  it('turns a 4000×3000 JPEG with EXIF orientation 6 upright at 1536×2048', () =>
    withPage({}, async page => {
      const result = await page.evaluate(resizeJpeg, {
        width: 4000,
        height: 3000,
        exifSegment: createExifSegment(6),
      });

      assert.deepEqual(result, {
        width: 1536,
        height: 2048,
        isTopLeftWhite: false,
        isTopRightWhite: true,
      });
    }));

  it('does not upscale an 800×600 JPEG', () =>
    withPage({}, async page => {
      const result = await page.evaluate(resizeJpeg, {
        width: 800,
        height: 600,
        exifSegment: createExifSegment(1),
      });

      assert.deepEqual(result, {
        width: 800,
        height: 600,
        isTopLeftWhite: true,
        isTopRightWhite: false,
      });
    }));

  it('puts white behind a transparent PNG', () =>
    withPage({}, async page => {
      assert.deepEqual(await page.evaluate(resizeTransparentPng), {
        isLeftWhite: false,
        isRightWhite: true,
      });
    }));
});
