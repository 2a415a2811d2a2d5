import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import {fileDialogs} from '../../services/native/fileDialogs';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};

function saveBackup() {
  return fileDialogs.saveFile('/cache/Tràigh.zip', 'application/zip');
}

it('offers a copy under the file name', async () => {
  saveDocuments.mockResolvedValue([{error: null}]);

  expect(await saveBackup()).toBe(true);
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: ['file:///cache/Tr%C3%A0igh.zip'],
    fileName: 'Tràigh.zip',
    mimeType: 'application/zip',
    copy: true,
  });
});

it('returns false when the save dialog is cancelled', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await saveBackup()).toBe(false);
});

it('rejects when the save dialog fails', async () => {
  saveDocuments.mockRejectedValue(new Error('ENOSPC'));

  await expect(saveBackup()).rejects.toThrow('ENOSPC');
});

it('rejects when the save result holds an error', async () => {
  saveDocuments.mockResolvedValue([{error: 'No data was copied'}]);

  await expect(saveBackup()).rejects.toThrow('No data was copied');
});

it('returns the path of the local copy of a picked file', async () => {
  pick.mockResolvedValue([{uri: 'content://documents/1'}]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///my%20cache/picked-file'},
  ]);

  expect(await fileDialogs.pickFile()).toBe('/my cache/picked-file');
});

it('returns null when the pick dialog is cancelled', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await fileDialogs.pickFile()).toBeNull();
});

it('rejects when a picked file cannot be copied', async () => {
  pick.mockResolvedValue([{uri: 'content://documents/1'}]);
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(fileDialogs.pickFile()).rejects.toThrow('ENOSPC');
});
