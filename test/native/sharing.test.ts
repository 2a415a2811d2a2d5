import {shareAsync} from 'expo-sharing';
import {Platform, Share} from 'react-native';

import {sharing} from '../../services/native/sharing';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

afterEach(() => {
  jest.restoreAllMocks();
});

it('shares a file by its encoded URI', async () => {
  await sharing.shareFile('/cache/Tràigh #1.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Tr%C3%A0igh%20%231.pdf',
    {mimeType: 'application/pdf'},
  );
});

it('does not wait for the iOS share sheet, which may never answer', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));

  await sharing.shareText('Report');

  expect(Share.share).toHaveBeenCalledWith({message: 'Report'});
});

it('rejects when Android cannot open the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('E_UNABLE_TO_OPEN'));

  await expect(sharing.shareText('Report')).rejects.toThrow('E_UNABLE_TO_OPEN');
});
