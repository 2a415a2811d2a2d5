import {strToU8, zipSync} from 'fflate';

import {
  MAX_ENTRY_COUNT,
  MAX_MANIFEST_BYTES,
  MAX_MANIFEST_VALUE_COUNT,
  MAX_UNPACKED_BYTES,
} from '../../services/backup/archiveLayout';
import {parseManifest} from '../../services/backup/manifest';
import {
  createTestRepository,
  type TestRepository,
} from '../support/testRepository';
import {
  editManifest,
  readManifest,
  renameEntries,
  replaceManifestText,
  rezipArchive,
} from './archiveSupport';
import {
  createSampleDevice,
  readDeviceState,
  restoreArchive,
  saveBackupArchive,
} from './backupSupport';

const UNKNOWN_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

let archive: Uint8Array;
let device: TestRepository;

beforeAll(async () => {
  archive = await saveBackupArchive(await createSampleDevice());
});

beforeEach(async () => {
  device = await createTestRepository();
});

/** Also asserts that no row changed and that no file remains. */
async function expectFailure(bytes: Uint8Array, failure: object) {
  const expectedState = await readDeviceState(device);
  await expect(restoreArchive(device, bytes)).rejects.toMatchObject({failure});
  expect(await readDeviceState(device)).toEqual(expectedState);
}

describe('the archive', () => {
  test('rejects a truncated file', () =>
    expectFailure(archive.slice(0, archive.length / 2), {
      code: 'unreadableArchive',
    }));

  test('rejects a file that is not a zip file', () =>
    expectFailure(strToU8('%PDF-1.7'), {code: 'unreadableArchive'}));

  test('rejects a zip file without a manifest', () =>
    expectFailure(zipSync({'notes.txt': strToU8('text')}), {
      code: 'notBackup',
    }));

  test('rejects two backups in one zip file', () =>
    expectFailure(
      rezipArchive(archive, files => ({
        ...renameEntries(files, path => `april/${path}`),
        ...renameEntries(files, path => `may/${path}`),
      })),
      {code: 'multipleBackups'},
    ));

  test('rejects corrupt entry data', () =>
    expectFailure(archive.slice().fill(0xff, 41, 80), {
      code: 'extractionFailed',
    }));

  test.each(['../photo.jpg', 'photos\\..\\..\\a.jpg', '/a.jpg', 'C:\\a.jpg'])(
    'rejects the entry path %s',
    path =>
      expectFailure(
        rezipArchive(archive, files => ({...files, [path]: strToU8('text')})),
        {code: 'unsafePath', path},
      ),
  );
});

describe('the limits', () => {
  function createEntry(path: string, uncompressedSize: number) {
    return {path, uncompressedSize, isDirectory: false};
  }
  const manifestEntry = createEntry('backup.json', 1);

  test.each([
    [
      'tooManyEntries',
      [manifestEntry, ...Array(MAX_ENTRY_COUNT).fill(createEntry('a.jpg', 1))],
    ],
    [
      'archiveTooLarge',
      [manifestEntry, createEntry('a.jpg', MAX_UNPACKED_BYTES)],
    ],
    ['manifestTooLarge', [createEntry('backup.json', MAX_MANIFEST_BYTES + 1)]],
  ])('rejects with %s before unpacking', async (code, entries) => {
    const {archiver} = device.services;
    jest.spyOn(archiver, 'listEntries').mockResolvedValue(entries);
    const unzipArchive = jest.spyOn(archiver, 'unzipArchive');

    await expectFailure(archive, {code});

    expect(unzipArchive).not.toHaveBeenCalled();
  });

  test('rejects a manifest that is larger than its entry declares', () => {
    jest
      .spyOn(device.services.files, 'getFileSize')
      .mockResolvedValue(MAX_MANIFEST_BYTES + 1);
    return expectFailure(archive, {code: 'manifestTooLarge'});
  });

  test('rejects a manifest with too many values before parsing it', () =>
    expectFailure(
      replaceManifestText(archive, '['.repeat(MAX_MANIFEST_VALUE_COUNT + 1)),
      {code: 'tooManyValues'},
    ));

  test.each([
    ['events', 2, 'events[0].event'],
    ['bags', 2, 'events[0].bags[0].id'],
    ['bags', 1, 'events[0].bags[0].id'],
  ])(
    'stops at the first of many invalid %s of format %d',
    async (name, formatVersion, jsonPath) => {
      const manifest = {...readManifest(archive), formatVersion};
      const parent = name === 'events' ? manifest : manifest.events[0];
      const readSecondElement = jest.fn();
      parent[name] = Object.defineProperty([{}], 1, {get: readSecondElement});

      expect(() => parseManifest(manifest)).toThrow(jsonPath);
      expect(readSecondElement).not.toHaveBeenCalled();
    },
  );

  test('rejects when the unpacked files do not fit', () => {
    device.services.files.getFreeSpace.mockResolvedValue(100);
    return expectFailure(archive, {code: 'notEnoughStorage'});
  });

  test('rejects when the stored photos do not fit', () => {
    device.services.files.getFreeSpace
      .mockResolvedValueOnce(MAX_UNPACKED_BYTES)
      .mockResolvedValue(0);
    return expectFailure(archive, {code: 'notEnoughStorage'});
  });
});

describe('the manifest', () => {
  test('rejects truncated JSON', () =>
    expectFailure(replaceManifestText(archive, '{"format": "strand'), {
      code: 'unreadableManifest',
    }));

  test.each(['null', '[]', '{"format": "other", "formatVersion": 9}'])(
    'rejects the foreign JSON %s',
    text =>
      expectFailure(replaceManifestText(archive, text), {code: 'notBackup'}),
  );

  test('rejects a newer format before it validates any field', () =>
    expectFailure(
      editManifest(archive, manifest => {
        manifest.formatVersion += 1;
        manifest.events = {};
      }),
      {code: 'newerFormat'},
    ));

  test('names the record and the field of an invalid value', () =>
    expectFailure(
      editManifest(archive, ({events}) => {
        events[0].bags[1].weight.tenths = 600;
      }),
      {
        code: 'invalidField',
        location: {
          jsonPath: 'events[0].bags[1].weight',
          recordNames: ['Spring cleanup', 'B-002'],
        },
      },
    ));

  test('names a weight in another unit than its event', () =>
    expectFailure(
      editManifest(archive, ({events}) => {
        events[0].bags[1].weight.unit = 'lb';
      }),
      {
        code: 'invalidField',
        location: {jsonPath: 'events[0].bags[1].weight.unit'},
      },
    ));

  test('rejects a photo path outside the archive', () =>
    expectFailure(
      editManifest(archive, ({events}) => {
        events[0].photos[0].fileUri = '../../strandline.db';
      }),
      {code: 'unsafePath', path: '../../strandline.db'},
    ));

  test.each([
    ['sections', 'eventId'],
    ['bags', 'sectionId'],
    ['hazards', 'handoverId'],
    ['spots', 'inspectionId'],
    ['photos', 'ownerId'],
    ['bags', 'undoneHandoverId'],
    ['spots', 'resolvedByInspectionId'],
  ])('names the broken reference in %s.%s', (collectionName, field) =>
    expectFailure(
      editManifest(archive, ({events}) => {
        events[0][collectionName][0][field] = UNKNOWN_ID;
      }),
      {
        code: 'brokenReference',
        location: {jsonPath: `events[0].${collectionName}[0].${field}`},
      },
    ),
  );

  test('rejects a reference to a section of another event', () =>
    expectFailure(
      editManifest(archive, ({events}) => {
        events[0].bags[0].sectionId = events[1].sections[0].id;
      }),
      {code: 'brokenReference'},
    ));

  test.each([
    ['bags', 'id'],
    ['bags', 'label'],
    ['photos', 'fileUri'],
    ['handovers', 'sequenceNumber'],
  ])('names the duplicate value in %s.%s', (collectionName, field) =>
    expectFailure(
      editManifest(archive, ({events}) => {
        const [first, second] = events[0][collectionName];
        second[field] = first[field];
      }),
      {
        code: 'duplicateValue',
        location: {jsonPath: `events[0].${collectionName}[1].${field}`},
      },
    ),
  );

  test('restores no event when a later one violates a database constraint', () =>
    expectFailure(
      editManifest(archive, ({events}) => {
        events[1].bags[0].status = 'handed_over';
        events[1].bags[0].handoverId = null;
      }),
      {code: 'constraintViolation'},
    ));

  test('keeps existing photos when a new event reuses their file names', async () => {
    await restoreArchive(device, archive);
    const manifest = readManifest(archive);
    const text = JSON.stringify(manifest).replaceAll(
      manifest.events[0].event.id,
      UNKNOWN_ID,
    );

    await expectFailure(replaceManifestText(archive, text), {
      code: 'constraintViolation',
    });
  });
});
