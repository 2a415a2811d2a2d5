import {strToU8} from 'fflate';

const EXIF_POINTER_TAG = 0x8769;
const EXIF_TAGS = {DateTimeOriginal: 0x9003, OffsetTimeOriginal: 0x9011};
const ASCII_TYPE = 2;
const LONG_TYPE = 4;
const EXIF_DIRECTORY_OFFSET = 26;

const toUint16 = (value: number) => [Math.floor(value / 256), value % 256];
const toUint32 = (value: number) => [0, 0, ...toUint16(value)];

function encodeDirectory(entries: [number, number, number, number][]) {
  return [
    ...toUint16(entries.length),
    ...entries.flatMap(([tag, type, count, value]) => [
      ...toUint16(tag),
      ...toUint16(type),
      ...toUint32(count),
      ...toUint32(value),
    ]),
    ...toUint32(0),
  ];
}

/** A JPEG without pixels. Each value of `tags` needs at least 4 characters. */
export function buildExifJpeg(
  tags: Partial<Record<keyof typeof EXIF_TAGS, string>>,
) {
  const entries = Object.entries(tags);
  const dataOffset = EXIF_DIRECTORY_OFFSET + 6 + 12 * entries.length;
  const data: number[] = [];
  const exifDirectory = encodeDirectory(
    entries.map(([name, text]) => {
      const offset = dataOffset + data.length;
      data.push(...strToU8(text), 0);
      return [EXIF_TAGS[name], ASCII_TYPE, text.length + 1, offset];
    }),
  );
  const segment = [
    ...strToU8('Exif\0\0MM\0*'),
    ...toUint32(8),
    ...encodeDirectory([
      [EXIF_POINTER_TAG, LONG_TYPE, 1, EXIF_DIRECTORY_OFFSET],
    ]),
    ...exifDirectory,
    ...data,
  ];
  return Uint8Array.of(
    ...[0xff, 0xd8, 0xff, 0xe1],
    ...toUint16(segment.length + 2),
    ...segment,
    ...[0xff, 0xd9],
  );
}
