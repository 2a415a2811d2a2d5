import {COLLECTION_NAMES} from '../../services/backup/collections';
import {compareEvents} from '../../services/backup/compareEvents';
import {createFixtureServices, readFixture} from '../fixtures/fixtureSupport';
import {createTestRepository} from '../support/testRepository';
import {
  createSampleDevice,
  inspectArchive,
  restoreArchiveCopy,
  saveBackupArchive,
} from './backupSupport';

const UUID_PATTERN = /\w{8}(-\w{4}){3}-\w{12}/g;

async function createBackedUpDevice(eventKey = 'active') {
  const device = await createSampleDevice();
  const eventId = device.eventIds[eventKey];
  const archive = await saveBackupArchive(device, eventId);
  const records = await device.repository.getEventRecords(eventId);
  return {...device, eventId, archive, records};
}

describe('an event is identical', () => {
  test('after it was saved without a change', async () => {
    const device = await createBackedUpDevice();
    await device.repository.saveEvent(device.records.event);

    const backup = await inspectArchive(device, device.archive);

    expect(backup.identicalEvents).toHaveLength(1);
  });

  test('in a format 1 backup and in the upgraded database', async () => {
    const device = await createTestRepository(
      createFixtureServices('version1'),
    );

    const backup = await inspectArchive(device, readFixture('backup.zip'));

    expect(backup.identicalEvents).toHaveLength(4);
  });
});

describe('an event differs', () => {
  test('in the bags that only one version has', async () => {
    const device = await createBackedUpDevice();
    const deletedBag = device.records.bags.at(-1)!;
    await device.repository.deleteBag(deletedBag.id);
    await device.addBag(device.records.sections[1]!, {label: 'Net'});

    const {differentEvents} = await inspectArchive(device, device.archive);

    expect(differentEvents[0]!.differences.records).toMatchObject([
      {kind: 'onlyInBackup', collectionName: 'bags', records: [deletedBag]},
      {kind: 'onlyOnDevice', collectionName: 'bags', records: [{label: 'Net'}]},
    ]);
  });

  test('in a photo whose file only the backup still has', async () => {
    const device = await createBackedUpDevice();
    const {files} = device.services;
    const [photo] = device.records.photos;
    await files.deletePath(`${files.photoDirectory}/${photo!.fileUri}`);

    const {differentEvents} = await inspectArchive(device, device.archive);

    expect(differentEvents[0]!.differences.records).toMatchObject([
      {kind: 'onlyInBackup', records: [photo]},
    ]);
  });

  test('in any one field of any record', async () => {
    const {repository} = await createSampleDevice();
    const events = await repository.listAllEventRecords();

    const ignoredFields = COLLECTION_NAMES.flatMap(name => {
      const records = events.find(event => event[name].length > 0)!;
      const [first, ...others] = records[name];
      return Object.keys(first!).filter(field => {
        const changed = [{...first, [field]: 'changed'}, ...others];
        return compareEvents(records, {...records, [name]: changed}) === null;
      });
    });

    expect(ignoredFields).toEqual([]);
  });
});

describe.each(['active', 'finished'])('a copy of the %s event', eventKey => {
  async function addCopy() {
    const device = await createBackedUpDevice(eventKey);
    const {repository, records, archive, eventId} = device;
    await repository.deleteBag(records.bags.at(-1)!.id);
    const deviceRecords = await repository.getEventRecords(eventId);
    await restoreArchiveCopy(device, archive, 'Copy');
    const copy = (await repository.listAllEventRecords()).at(-1)!;
    return {...device, deviceRecords, copy};
  }

  /** Numbers the IDs by first occurrence, which keeps every reference. */
  function normalizeIds(records: object) {
    const text = JSON.stringify(records, (field, value) =>
      field === 'fileUri' ? null : value,
    );
    const ids = [...new Set(text.match(UUID_PATTERN))];
    return JSON.parse(text.replace(UUID_PATTERN, id => `${ids.indexOf(id)}`));
  }

  test('has the values and references of the backup, under its own name', async () => {
    const {records, copy} = await addCopy();

    expect(normalizeIds(copy)).toEqual(
      normalizeIds({...records, event: {...records.event, name: 'Copy'}}),
    );
  });

  test('shares no ID and no file name with its source', async () => {
    const {records, copy} = await addCopy();

    const sourceIds = JSON.stringify(records).match(UUID_PATTERN)!;
    expect(sourceIds.filter(id => JSON.stringify(copy).includes(id))).toEqual(
      [],
    );
  });

  test('leaves the event on the device as it was', async () => {
    const {repository, eventId, deviceRecords} = await addCopy();

    expect(await repository.getEventRecords(eventId)).toEqual(deviceRecords);
  });

  test('keeps its photos when its source is deleted', async () => {
    const {services, repository, eventId, records, copy} = await addCopy();
    const {files} = services;
    const readPhoto = ({fileUri}) =>
      files.readBytes(`${files.photoDirectory}/${fileUri}`);
    const expectedBytes = records.photos.map(readPhoto);

    await repository.deleteEvent(eventId);

    expect(copy.photos.map(readPhoto)).toEqual(expectedBytes);
  });
});
