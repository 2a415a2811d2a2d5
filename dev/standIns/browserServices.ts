import {strToU8} from 'fflate';

import {LANGUAGES} from '../../models/settings';
import {addPageRule} from '../../services/pageLayout';
import {systemClock} from '../../services/systemClock';
import type {BackButton, Services} from '../../services/types';
import {createLocalization} from '../../translation';
import {resolveLocale} from '../../translation/locale';
import {createBackButton} from './backButton';
import {createBrowserDatabase} from './browserDatabase';
import {
  chooseFile,
  choosePhotos,
  downloadFile,
  showTextDialog,
} from './browserDialogs';
import {
  openBrowserFileSystem,
  type BrowserFileSystem,
} from './browserFileSystem';
import {createCanvasImageResizer} from './canvasImageResizer';
import {DateTimeInput} from './DateTimeInput';
import {createFflateArchiver} from './fflateArchiver';

const DISCLAIMER_FLAG_PATH = '/app/disclaimer-shown';
/** The accessible names of a header's left button, in every language. */
const BACK_LABELS = new Set(
  LANGUAGES.flatMap(language => {
    const {t} = createLocalization(resolveLocale('system', [language], true));
    return [t('common.back'), t('common.close')];
  }),
);

export interface BrowserServices extends Services {
  files: BrowserFileSystem;
}

/** The navigator handles Back on Android but not in a browser. */
function clickHeaderBackButton(): void {
  [...document.querySelectorAll<HTMLElement>('#root button')]
    .filter(button => BACK_LABELS.has(button.ariaLabel ?? ''))
    .find(button => button.checkVisibility({visibilityProperty: true}))
    ?.click();
}

function createEscapeBackButton(): BackButton {
  const backButton = createBackButton();
  addEventListener(
    'keydown',
    event => {
      const isBack =
        event.key === 'Escape' && !document.querySelector('dialog[open]');
      if (isBack && !backButton.press()) {
        clickHeaderBackButton();
      }
    },
    // react-native-web's TextInput stops the propagation of key events.
    {capture: true},
  );
  return backButton;
}

function uses24HourClock(): boolean {
  const format = new Intl.DateTimeFormat(navigator.language, {hour: 'numeric'});
  return !format.resolvedOptions().hour12;
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const files = await openBrowserFileSystem();
  return {
    files,
    database: createBrowserDatabase(files),
    camera: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSettings: () =>
        showTextDialog('Settings', 'A phone opens its app settings here.'),
      takePhoto: () => choosePhotos(files, 'camera'),
      chooseFromGallery: () => choosePhotos(files, 'gallery'),
    },
    imageResizer: createCanvasImageResizer(files),
    sharing: {
      shareText: message => showTextDialog('Shared text', message),
      shareFile: async (path, mimeType) => downloadFile(files, path, mimeType),
    },
    printer: {
      printToPdf: async (html, paperSize) =>
        files.writeTemporaryFile(
          'print.pdf',
          strToU8(addPageRule(html, paperSize)),
        ),
    },
    archiver: createFflateArchiver(files),
    fileDialogs: {
      async saveFile(path, mimeType) {
        downloadFile(files, path, mimeType);
        return true;
      },
      pickFile: () => chooseFile(files),
    },
    dateTimePicker: {presentation: 'inline', Component: DateTimeInput},
    haptics: {playConfirmation() {}},
    disclaimerFlag: {
      isSet: async () => files.hasFile(DISCLAIMER_FLAG_PATH),
      set: () =>
        files.writePersistentFile(DISCLAIMER_FLAG_PATH, new Uint8Array()),
    },
    locale: {
      getLanguageTags: () => [...navigator.languages],
      getRegion: () =>
        new Intl.Locale(navigator.language).maximize().region ?? '',
      uses24HourClock,
    },
    clock: systemClock,
    backButton: createEscapeBackButton(),
    generateId: () => crypto.randomUUID(),
    logError: (operation, error) => console.info(`${operation} failed:`, error),
    hideLaunchScreen() {},
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? '' : appearance;
    },
  };
}
