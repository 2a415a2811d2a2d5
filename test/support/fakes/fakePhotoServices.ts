import {strToU8} from 'fflate';

import type {MemoryFileSystem} from '../../../dev/standIns/memoryFileSystem';
import type {CameraPermission, ResizeOptions} from '../../../services/types';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_END_MARKER = [0xff, 0xd9];

export function createFakeCamera(files: MemoryFileSystem) {
  async function launchPicker(source: 'camera' | 'gallery') {
    camera.launches.push(source);
    if (camera.error) {
      throw camera.error;
    }
    if (camera.isCancelling) {
      return [];
    }
    const distinctBytes = strToU8(`${source} ${camera.launches.length}`);
    const defaultFile = {
      name: null,
      bytes: Uint8Array.of(
        ...JPEG_SIGNATURE,
        ...distinctBytes,
        ...JPEG_END_MARKER,
      ),
    };
    const selection = source === 'gallery' ? camera.galleryFiles : null;
    return (selection ?? [defaultFile]).map(({name, bytes}) => ({
      path: files.writeTemporaryFile(name ?? 'photo.jpg', bytes),
      source,
      name,
    }));
  }

  const camera = {
    permission: 'granted' as CameraPermission,
    isCancelling: false,
    /** While set, the camera and the gallery reject with it. */
    error: null as Error | null,
    /** The gallery's selection. Null selects one photo without EXIF data. */
    galleryFiles: null as {name: string | null; bytes: Uint8Array}[] | null,
    launches: [] as ('camera' | 'gallery')[],
    openSettingsCount: 0,
    getPermission: async () => camera.permission,
    requestPermission: async () => camera.permission,
    async openSettings() {
      camera.openSettingsCount += 1;
    },
    async takePhoto() {
      if (camera.permission !== 'granted') {
        throw new Error(`Camera permission is ${camera.permission}`);
      }
      return launchPicker('camera');
    },
    chooseFromGallery: () => launchPicker('gallery'),
  };
  return camera;
}

/** The output has the bytes of the input. */
export function createFakeImageResizer(files: MemoryFileSystem) {
  let resumePromise = Promise.resolve();
  const imageResizer = {
    calls: [] as {path: string; options: ResizeOptions}[],
    /** While set, `resizeImage` rejects with it. */
    error: null as Error | null,
    /** Suspends `resizeImage` until the returned function is called. */
    pause() {
      let resume = () => {};
      resumePromise = new Promise(resolve => {
        resume = resolve;
      });
      return resume;
    },
    async resizeImage(path: string, options: ResizeOptions) {
      imageResizer.calls.push({path, options});
      await resumePromise;
      if (imageResizer.error) {
        throw imageResizer.error;
      }
      return files.writeTemporaryFile('resized.jpg', files.readBytes(path));
    },
  };
  return imageResizer;
}
