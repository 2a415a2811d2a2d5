/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/Berlin"}
 */
import {importPhoto} from '../../services/importPhoto';
import {buildExifJpeg} from '../support/exifJpeg';
import {createTestRepository} from '../support/testRepository';

const NOW = '2026-11-14T10:30:00.000+01:00';

async function importBytes(bytes, source = 'gallery') {
  const {services, repository} = await createTestRepository();
  services.clock.setTimestamp(NOW);
  const path = services.files.writeTemporaryFile('photo.jpg', bytes);
  const pickedPhoto = {path, source, name: null};
  return importPhoto(services, repository, pickedPhoto, 'before');
}

const OCTOBER_TAGS = {
  DateTimeOriginal: '2026:10:03 08:15:42',
  OffsetTimeOriginal: '+01:00',
};

test('takes the time and offset of a gallery photo from EXIF', async () => {
  expect(await importBytes(buildExifJpeg(OCTOBER_TAGS))).toMatchObject({
    takenAt: '2026-10-03T08:15:42.000+01:00',
    timeSource: 'taken',
  });
});

test('reads the time of a JPEG of several megabytes', async () => {
  const bytes = new Uint8Array(4_000_000);
  bytes.set(buildExifJpeg(OCTOBER_TAGS));

  expect((await importBytes(bytes)).timeSource).toBe('taken');
});

test.each([
  ['missing', {}],
  ['blank', {OffsetTimeOriginal: '   :  '}],
])("uses the device's zone on that date for a %s offset", async (_, tags) => {
  const {takenAt} = await importBytes(
    buildExifJpeg({DateTimeOriginal: '2026:07:03 08:15:42', ...tags}),
  );

  expect(takenAt).toBe('2026-07-03T08:15:42.000+02:00');
});

test.each([
  [
    'before daylight saving',
    '2026:03:29 01:59:59',
    '2026-03-29T01:59:59.000+01:00',
  ],
  [
    'at the start of daylight saving',
    '2026:03:29 03:00:00',
    '2026-03-29T03:00:00.000+02:00',
  ],
  [
    'in the skipped hour',
    '2026:03:29 02:30:00',
    '2026-03-29T03:30:00.000+02:00',
  ],
  [
    'in the repeated hour',
    '2026:10:25 02:30:00',
    '2026-10-25T02:30:00.000+02:00',
  ],
  [
    'after daylight saving',
    '2026:10:25 03:00:00',
    '2026-10-25T03:00:00.000+01:00',
  ],
])('finds the offset of a time %s', async (_, DateTimeOriginal, expected) => {
  const {takenAt} = await importBytes(buildExifJpeg({DateTimeOriginal}));

  expect(takenAt).toBe(expected);
});

test.each([
  ['no EXIF time', buildExifJpeg({})],
  ['a time of zeros', buildExifJpeg({DateTimeOriginal: '0000:00:00 00:00:00'})],
  ['a blank time', buildExifJpeg({DateTimeOriginal: '    :  :     :  :  '})],
  ['30 February', buildExifJpeg({DateTimeOriginal: '2026:02:30 08:15:00'})],
  ['a time ahead', buildExifJpeg({DateTimeOriginal: '2036:01:01 08:15:00'})],
  ['an unknown format', Uint8Array.of(1, 2, 3, 4)],
])('marks a gallery photo with %s as added now', async (_, bytes) => {
  expect(await importBytes(bytes)).toMatchObject({
    takenAt: NOW,
    timeSource: 'added',
  });
});

test('dates a camera photo by the clock', async () => {
  expect(await importBytes(buildExifJpeg({}), 'camera')).toMatchObject({
    takenAt: NOW,
    timeSource: 'taken',
  });
});
