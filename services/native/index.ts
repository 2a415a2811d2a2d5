import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {notificationAsync, NotificationFeedbackType} from 'expo-haptics';
import {hide, preventAutoHideAsync} from 'expo-splash-screen';
import {Appearance, BackHandler} from 'react-native';
import {getCountry, getLocales, uses24HourClock} from 'react-native-localize';

import {systemClock} from '../systemClock';
import type {BackButton, DisclaimerFlag, Haptics, Services} from '../types';
import {archiver} from './archiver';
import {createCamera} from './camera';
import {databaseDriver} from './databaseDriver';
import {dateTimePicker} from './dateTimePicker';
import {logError} from './errorLog';
import {fileDialogs} from './fileDialogs';
import {fileSystem} from './fileSystem';
import {imageResizer} from './imageResizer';
import {deleteLibraryTemporaryFiles} from './libraryTemporaryFiles';
import {printer} from './printer';
import {sharing} from './sharing';

const DISCLAIMER_KEY = 'disclaimerShown';

const disclaimerFlag: DisclaimerFlag = {
  isSet: async () => (await AsyncStorage.getItem(DISCLAIMER_KEY)) !== null,
  set: () => AsyncStorage.setItem(DISCLAIMER_KEY, 'true'),
};

const haptics: Haptics = {
  playConfirmation() {
    // A device without a vibration motor is not an error.
    notificationAsync(NotificationFeedbackType.Success).catch(error =>
      logError('notificationAsync', error),
    );
  },
};

const backButton: BackButton = {
  addListener(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

/** Call once, before the first render: it also holds the launch screen. */
export function createNativeServices(): Services {
  preventAutoHideAsync();
  // The next launch retries a failed cleanup.
  deleteLibraryTemporaryFiles().catch(error =>
    logError('deleteLibraryTemporaryFiles', error),
  );

  return {
    database: databaseDriver,
    files: fileSystem,
    camera: createCamera(),
    imageResizer,
    sharing,
    printer,
    archiver,
    fileDialogs,
    dateTimePicker,
    haptics,
    disclaimerFlag,
    locale: {
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
      getRegion: getCountry,
      uses24HourClock,
    },
    clock: systemClock,
    backButton,
    generateId: randomUUID,
    logError,
    hideLaunchScreen: hide,
    setNativeAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
  };
}
