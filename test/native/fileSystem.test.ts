import {Platform} from 'react-native';

import {databaseDriver} from '../../services/native/databaseDriver';
import {fileSystem} from '../../services/native/fileSystem';
import {deleteLibraryTemporaryFiles} from '../../services/native/libraryTemporaryFiles';
import {fakeRnfsManager, storedFiles} from './fakeRnfsManager';

jest.mock('react-native-fs', () => {
  require('react-native').NativeModules.RNFSManager =
    require('./fakeRnfsManager').fakeRnfsManager;
  return jest.requireActual('react-native-fs');
});

function storeFiles(paths) {
  paths.forEach(path => storedFiles.set(path, Buffer.from(path)));
}

afterEach(() => {
  storedFiles.clear();
  jest.restoreAllMocks();
});

it('writes, copies and reads a file whose name holds URI syntax', async () => {
  const path = '/app/cache/Tràigh #1: 50% done?.csv';
  await fileSystem.writeText(path, 'Tràigh 🌊');

  await fileSystem.copyFile(path, `${path}.copy`);

  expect([...storedFiles.keys()]).toEqual([path, `${path}.copy`]);
  expect(await fileSystem.readText(`${path}.copy`)).toBe('Tràigh 🌊');
});

it('hashes a file whose name holds URI syntax', async () => {
  await fileSystem.writeText('/app/backup #1/a.jpg', 'abc');

  expect(await fileSystem.getSha256('/app/backup #1/a.jpg')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('writes Base64 as bytes', async () => {
  await fileSystem.writeBase64('/a #1.xlsx', 'UEsA/w==');

  expect(storedFiles.get('/a #1.xlsx').toString('hex')).toBe('504b00ff');
});

it('encodes the URI of a path', () => {
  expect(fileSystem.getUri('/a/à #%.jpg')).toBe(
    'file:///a/%C3%A0%20%23%25.jpg',
  );
});

it('writes a leading U+FEFF as a UTF-8 byte-order mark', async () => {
  await fileSystem.writeText('/a.csv', '\uFEFFa');

  expect(storedFiles.get('/a.csv').toString('hex')).toBe('efbbbf61');
});

it('reads a UTF-8 byte-order mark as U+FEFF', async () => {
  storedFiles.set('/a.json', Buffer.from('efbbbf7b7d', 'hex'));

  expect(await fileSystem.readText('/a.json')).toBe('\uFEFF{}');
});

it('returns the size of a file, and null for a missing one', async () => {
  storedFiles.set('/a', Buffer.alloc(3));

  expect(await fileSystem.getFileSize('/a')).toBe(3);
  expect(await fileSystem.getFileSize('/b')).toBeNull();
});

it('treats a missing path as deleted', async () => {
  await expect(fileSystem.deletePath('/a')).resolves.toBeUndefined();
});

it('rejects when an existing path cannot be deleted', async () => {
  storeFiles(['/a']);
  jest.spyOn(fakeRnfsManager, 'unlink').mockRejectedValue(new Error('EACCES'));

  await expect(fileSystem.deletePath('/a')).rejects.toThrow('EACCES');
});

it('replaces an existing destination', async () => {
  storeFiles(['/a', '/b']);

  await fileSystem.copyFile('/a', '/b');

  expect(await fileSystem.readText('/b')).toBe('/a');
});

it('leaves no partial file after a failed copy', async () => {
  storeFiles(['/a']);
  jest.spyOn(fakeRnfsManager, 'copyFile').mockImplementation(async () => {
    storeFiles(['/b']);
    throw new Error('ENOSPC');
  });

  await expect(fileSystem.copyFile('/a', '/b')).rejects.toThrow('ENOSPC');
  expect([...storedFiles.keys()]).toEqual(['/a']);
});

it('excludes the photo directory from iCloud backups', async () => {
  const mkdir = jest.spyOn(fakeRnfsManager, 'mkdir');

  await fileSystem.createDirectory(fileSystem.photoDirectory);

  expect(mkdir).toHaveBeenCalledWith('/app/files/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('lists the database files that exist', async () => {
  const directory =
    Platform.OS === 'ios' ? '/app/Library/LocalDatabase' : '/app/databases';
  const paths = [
    `${directory}/strandline.db`,
    `${directory}/strandline.db-wal`,
  ];
  storeFiles(paths);

  expect(await databaseDriver.listFilePaths()).toEqual(paths);
});

it("deletes the libraries' temporary files and no others", async () => {
  const uuid = '0a1b2c3d-0000-4000-8000-abcdef012345';
  const retainedPaths = [
    '/app/cache/WebView/index',
    `/app/files/photos/${uuid}.jpg`,
  ];
  storeFiles([
    ...retainedPaths,
    `/app/cache/rn_image_picker_lib_temp_${uuid}.jpg`,
    `/app/cache/${uuid}.JPEG`,
    `/app/cache/${uuid}/picked-file`,
    `/app/cache/Print/${uuid}.pdf`,
    `/app/tmp/${uuid.toUpperCase()}.jpg`,
    '/app/tmp/org.strandline.app-Inbox/backup.zip',
  ]);

  await deleteLibraryTemporaryFiles();

  expect([...storedFiles.keys()]).toEqual(retainedPaths);
});
