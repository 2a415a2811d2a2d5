import {toByteArray} from 'base64-js';
import ExifReader from 'exifreader/src/exif-reader.js';

import {timestampSchema} from '../models/fields';
import {toDeviceTimestamp, type Timestamp} from '../models/time';

const JPEG_BASE64_PREFIX = '/9j/';

/** 192 KB of data. A JPEG's EXIF segment is at its start, and at most 64 KB. */
const JPEG_HEAD_BASE64_LENGTH = 256 * 1024;

const EXIF_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;

function isValidTimestamp(text: string): boolean {
  return timestampSchema.safeParse(text).success;
}

/** Cameras write zeros or spaces for a time or an offset that they lack. */
function parseExifTime(time = '', utcOffset = ''): Timestamp | null {
  const [, year, month, day, timeOfDay = ''] =
    EXIF_TIME_PATTERN.exec(time) ?? [];
  const date = `${year}-${month}-${day}`;
  const localTime = `${date}T${timeOfDay}.000`;
  if (isValidTimestamp(localTime + utcOffset)) {
    return localTime + utcOffset;
  }
  return isValidTimestamp(`${localTime}+00:00`)
    ? toDeviceTimestamp(date, timeOfDay)
    : null;
}

/**
 * Returns the EXIF original time of an image, or null when it has none.
 * Throws when `imageBase64` is not an image format that ExifReader knows.
 */
export function readOriginalTime(imageBase64: string): Timestamp | null {
  // Decoding a whole photo would block Hermes's only thread.
  const base64 = imageBase64.startsWith(JPEG_BASE64_PREFIX)
    ? imageBase64.slice(0, JPEG_HEAD_BASE64_LENGTH)
    : imageBase64;
  const tags = ExifReader.load(toByteArray(base64).buffer, {
    includeTags: {exif: ['DateTimeOriginal', 'OffsetTimeOriginal']},
  });
  return parseExifTime(
    tags.DateTimeOriginal?.description,
    tags.OffsetTimeOriginal?.description,
  );
}
