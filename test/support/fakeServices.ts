import {createBackButton} from '../../dev/standIns/backButton';
import {createFflateArchiver} from '../../dev/standIns/fflateArchiver';
import type {Timestamp} from '../../models/time';
import type {Services} from '../../services/types';
import {createFakeDatabase} from './fakes/fakeDatabase';
import {createFakeDateTimePicker} from './fakes/fakeDateTimePicker';
import {
  createFakeFileDialogs,
  createFakePrinter,
  createFakeSharing,
} from './fakes/fakeDocumentServices';
import {createFakeFileSystem} from './fakes/fakeFileSystem';
import {
  createFakeCamera,
  createFakeImageResizer,
} from './fakes/fakePhotoServices';

const INITIAL_TIMESTAMP = '2026-04-18T09:00:00.000+02:00';
const UTC_OFFSET_LENGTH = '+00:00'.length;

/** Advances by 1 ms on each read, so that no two timestamps are equal. */
function createFakeClock() {
  let nextTimestamp = INITIAL_TIMESTAMP;
  return {
    setTimestamp(timestamp: Timestamp) {
      nextTimestamp = timestamp;
    },
    getTimestamp() {
      const timestamp = nextTimestamp;
      const localTime = Date.parse(
        `${timestamp.slice(0, -UTC_OFFSET_LENGTH)}Z`,
      );
      nextTimestamp = new Date(localTime + 1)
        .toISOString()
        .replace('Z', timestamp.slice(-UTC_OFFSET_LENGTH));
      return timestamp;
    },
  };
}

function createFakeDisclaimerFlag() {
  const flag = {
    value: false,
    /** While set, both methods reject with it. */
    error: null as Error | null,
    async isSet() {
      if (flag.error) {
        throw flag.error;
      }
      return flag.value;
    },
    async set() {
      if (flag.error) {
        throw flag.error;
      }
      flag.value = true;
    },
  };
  return flag;
}

function createFakeLocale() {
  const locale = {
    languageTags: ['en-GB'],
    region: 'GB',
    is24HourClock: true,
    getLanguageTags: () => locale.languageTags,
    getRegion: () => locale.region,
    uses24HourClock: () => locale.is24HourClock,
  };
  return locale;
}

// Shared by all instances, so that two fake devices never generate the same ID.
let generatedIdCount = 0;

function generateId() {
  generatedIdCount += 1;
  const suffix = generatedIdCount.toString(16).padStart(12, '0');
  return `00000000-0000-4000-8000-${suffix}`;
}

/** A fresh install. Passing the same instance to a new `App` is a relaunch. */
export function createFakeServices(databaseContents?: Uint8Array) {
  const files = createFakeFileSystem();
  return {
    files,
    database: createFakeDatabase(files, databaseContents),
    camera: createFakeCamera(files),
    imageResizer: createFakeImageResizer(files),
    sharing: createFakeSharing(files),
    printer: createFakePrinter(files),
    archiver: createFflateArchiver(files),
    fileDialogs: createFakeFileDialogs(files),
    dateTimePicker: createFakeDateTimePicker(),
    haptics: {playConfirmation: jest.fn()},
    disclaimerFlag: createFakeDisclaimerFlag(),
    locale: createFakeLocale(),
    clock: createFakeClock(),
    backButton: createBackButton(),
    generateId,
    logError: jest.fn(),
    hideLaunchScreen: jest.fn(),
    setNativeAppearance: jest.fn(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
