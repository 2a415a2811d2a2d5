import {DeviceEventEmitter, NativeModules} from 'react-native';

import {archiver} from '../../services/native/archiver';

jest.mock('react-native-fs', () => ({}));

const nativeArchive = {
  addListener() {},
  removeListeners() {},
  cancel: jest.fn(),
  listContents: jest.fn(),
  unzip: jest.fn(),
};
NativeModules.RNZipArchive = nativeArchive;

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', {progress});
}

it('lists the uncompressed size of each entry', async () => {
  nativeArchive.listContents.mockResolvedValue([
    {path: 'a.json', size: 900, compressedSize: 40, isDirectory: false},
  ]);

  expect(await archiver.listEntries('/a.zip')).toEqual([
    {path: 'a.json', uncompressedSize: 900, isDirectory: false},
  ]);
});

it('passes the selected entries to the native module', async () => {
  await archiver.unzipArchive('/a.zip', '/output', jest.fn(), ['a.json']);

  expect(nativeArchive.unzip).toHaveBeenLastCalledWith(
    '/a.zip',
    '/output',
    'UTF-8',
    ['a.json'],
  );
});

it('reports progress only when it rises by a whole percent', async () => {
  nativeArchive.unzip.mockImplementation(async () =>
    [0, 0.001, 0.5, 0.501, 1].forEach(emitProgress),
  );
  const onProgress = jest.fn();

  await archiver.unzipArchive('/a.zip', '/output', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('reports completion when the last event is late', async () => {
  nativeArchive.unzip.mockImplementation(async () => emitProgress(0.5));
  const onProgress = jest.fn();

  await archiver.unzipArchive('/a.zip', '/output', onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('cancels the operation and rejects when the listener throws', async () => {
  nativeArchive.unzip.mockImplementation(async () => emitProgress(0.5));

  const result = archiver.unzipArchive('/a.zip', '/output', () => {
    throw new Error('Cancelled');
  });

  await expect(result).rejects.toThrow('Cancelled');
  expect(nativeArchive.cancel).toHaveBeenCalledTimes(1);
});

it('starts an operation only after the previous one has ended', async () => {
  let finishFirst;
  nativeArchive.unzip
    .mockReset()
    .mockReturnValueOnce(new Promise(resolve => (finishFirst = resolve)));
  const results = ['/a.zip', '/b.zip'].map(path =>
    archiver.unzipArchive(path, '/output', jest.fn()),
  );
  await new Promise(resolve => setTimeout(resolve));
  expect(nativeArchive.unzip).toHaveBeenCalledTimes(1);

  finishFirst();
  await Promise.all(results);

  expect(nativeArchive.unzip).toHaveBeenCalledTimes(2);
});

it('stops reporting progress after a failure', async () => {
  nativeArchive.unzip.mockRejectedValue(new Error('ERR_CORRUPT_ARCHIVE'));
  const onProgress = jest.fn();
  await expect(
    archiver.unzipArchive('/a.zip', '/output', onProgress),
  ).rejects.toThrow('ERR_CORRUPT_ARCHIVE');

  emitProgress(1);

  expect(onProgress).not.toHaveBeenCalled();
});
