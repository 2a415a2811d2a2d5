import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type {ImageResizer} from '../types';
import {toFileUri} from './fileUris';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
/** Metadata includes the GPS position. */
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(path, {maxSide, quality}) {
    const image = await NativeImageResizer.createResizedImage(
      toFileUri(path),
      maxSide,
      maxSide,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return image.path;
  },
};
