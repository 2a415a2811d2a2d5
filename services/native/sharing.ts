import {shareAsync} from 'expo-sharing';
import {Platform, Share} from 'react-native';

import type {Sharing} from '../types';
import {logError} from './errorLog';
import {toFileUri} from './fileUris';

export const sharing: Sharing = {
  async shareText(message) {
    const result = Share.share({message});
    if (Platform.OS === 'ios') {
      // The promise never settles when the user cancels inside the chosen app.
      // A rejection is that app's own error, which it shows itself.
      result.catch(error => logError('share text', error));
    } else {
      await result;
    }
  },
  shareFile: (path, mimeType) => shareAsync(toFileUri(path), {mimeType}),
};
