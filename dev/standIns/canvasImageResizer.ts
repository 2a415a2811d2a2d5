import type {ImageResizer} from '../../services/types';
import type {BrowserFileSystem} from './browserFileSystem';

/** `quality` ranges from 0 to 100. */
export async function encodeJpeg(
  canvas: OffscreenCanvas,
  quality: number,
): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createCanvasImageResizer(
  files: BrowserFileSystem,
): ImageResizer {
  return {
    async resizeImage(path, {maxSide, quality}) {
      const image = await createImageBitmap(files.readBlob(path), {
        imageOrientation: 'from-image',
      });
      const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(
        Math.max(1, Math.round(image.width * scale)),
        Math.max(1, Math.round(image.height * scale)),
      );
      const context = canvas.getContext('2d')!;
      // The JPEG encoder writes transparent pixels as black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      image.close();
      const bytes = await encodeJpeg(canvas, quality);
      return files.writeTemporaryFile('resized.jpg', bytes);
    },
  };
}
