import {unzipSync, zipSync} from 'fflate';

import {readFixture} from '../fixtures/fixtureSupport';
import {createTestRepository} from '../support/testRepository';
import {readManifest, rezipArchive} from './archiveSupport';
import {
  createSampleDevice,
  inspectArchive,
  restoreArchive,
  saveBackupArchive,
} from './backupSupport';

function editEntry(edit: (bytes: Uint8Array) => Uint8Array) {
  return (archive: Uint8Array, path: string) =>
    rezipArchive(archive, files => ({...files, [path]: edit(files[path]!)}));
}

function deleteEntry(archive: Uint8Array, path: string) {
  return rezipArchive(archive, files => {
    delete files[path];
    return files;
  });
}

/** Changes one byte of the entry's data and keeps its CRC. */
function corruptEntry(archive: Uint8Array, path: string) {
  const bytes = zipSync(unzipSync(archive), {level: 0});
  const name = Buffer.from(path);
  bytes[Buffer.from(bytes).indexOf(name) + name.length] += 1;
  return bytes;
}

const DAMAGES = {
  missing: deleteEntry,
  empty: editEntry(() => new Uint8Array()),
  'stored with a wrong CRC': corruptEntry,
  truncated: editEntry(bytes => bytes.slice(0, -1)),
  overwritten: editEntry(bytes => bytes.map(() => 0)),
};

async function expectOnlyPhotoOmitted(archive: Uint8Array, damage: string) {
  const {events} = readManifest(archive);
  const [photo, ...otherPhotos] = events.flatMap(({photos}) => photos);
  const device = await createTestRepository();

  const {newEvents} = await restoreArchive(
    device,
    DAMAGES[damage](archive, `photos/${photo.fileUri}`),
  );

  expect(newEvents.flatMap(event => event.damagedPhotos)).toMatchObject([
    photo,
  ]);
  expect(await device.repository.listAllEventRecords()).toHaveLength(
    events.length,
  );
  expect(device.listPhotoFiles()).toEqual(
    otherPhotos.map(({fileUri}) => fileUri).sort(),
  );
}

test.each(Object.keys(DAMAGES))(
  'restores everything but a photo that is %s',
  async damage =>
    expectOnlyPhotoOmitted(
      await saveBackupArchive(await createSampleDevice()),
      damage,
    ),
);

test.each(['missing', 'empty', 'stored with a wrong CRC'])(
  'restores everything but a format 1 photo that is %s',
  damage => expectOnlyPhotoOmitted(readFixture('backup.zip'), damage),
);

test('reports a damaged photo of an event that is otherwise identical', async () => {
  const device = await createSampleDevice();
  const archive = await saveBackupArchive(device, device.eventIds.closed);
  const [photo] = readManifest(archive).events[0].photos;

  const {identicalEvents} = await inspectArchive(
    device,
    deleteEntry(archive, `photos/${photo.fileUri}`),
  );

  expect(identicalEvents).toMatchObject([{damagedPhotos: [photo]}]);
});

test('rejects a manifest that is stored with a wrong CRC', async () => {
  const archive = await saveBackupArchive(await createSampleDevice());

  await expect(
    inspectArchive(
      await createTestRepository(),
      corruptEntry(archive, 'backup.json'),
    ),
  ).rejects.toMatchObject({failure: {code: 'extractionFailed'}});
});
