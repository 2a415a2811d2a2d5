import type {
  Camera,
  DatabaseDriver,
  FileSystem,
  Services,
} from '../../services/types';
import {getOption} from './options';

const SLOW_READ_MILLISECONDS = 3000;
const POLL_INTERVAL_MILLISECONDS = 100;

function waitFor(milliseconds: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, milliseconds));
}

function addCameraFaults(camera: Camera): Camera {
  const getPermission = async () => getOption('camera') ?? 'granted';
  return {
    ...camera,
    getPermission,
    requestPermission: getPermission,
  };
}

function addStorageFaults(files: FileSystem): FileSystem {
  const isFull = () => getOption('storage') === 'full';
  const rejectWrite = () =>
    Promise.reject(new Error('ENOSPC: no space left on device'));
  let missingPath: string | undefined;
  return {
    ...files,
    async getFileSize(path) {
      if (getOption('storage') === 'missingPhoto' && path.endsWith('.jpg')) {
        missingPath ??= path;
      }
      return path === missingPath ? null : files.getFileSize(path);
    },
    getFreeSpace: async () => (isFull() ? 0 : files.getFreeSpace()),
    // An empty data URL fails to load without a console error.
    getUri: path =>
      getOption('storage') === 'unreadablePhotos'
        ? 'data:,'
        : files.getUri(path),
    async copyFile(sourcePath, destinationPath) {
      while (getOption('storage') === 'paused') {
        await waitFor(POLL_INTERVAL_MILLISECONDS);
      }
      return isFull()
        ? rejectWrite()
        : files.copyFile(sourcePath, destinationPath);
    },
    writeText: (path, text) =>
      isFull() ? rejectWrite() : files.writeText(path, text),
    writeBase64: (path, base64) =>
      isFull() ? rejectWrite() : files.writeBase64(path, base64),
  };
}

async function simulateStatementFault(sql: string): Promise<void> {
  const fault = getOption('database');
  const isRead = /^\s*(SELECT|WITH)/i.test(sql);
  if (fault === 'slowReads' && isRead) {
    await waitFor(SLOW_READ_MILLISECONDS);
  }
  if (fault === 'failedReads' && isRead) {
    throw new Error('disk I/O error');
  }
  if (fault === 'failedWrites' && /^\s*(INSERT|UPDATE|DELETE)/i.test(sql)) {
    throw new Error('database or disk is full');
  }
}

function addDatabaseFaults(
  database: DatabaseDriver,
  hasAppStarted: () => boolean,
): DatabaseDriver {
  return {
    ...database,
    async open() {
      if (getOption('database') === 'failedOpen') {
        throw new Error('database disk image is malformed');
      }
      const connection = await database.open();
      return {
        ...connection,
        async execute(sql, parameters) {
          if (hasAppStarted()) {
            await simulateStatementFault(sql);
          }
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}

/** Statement faults begin after startup, so that the screens show them. */
export function addSimulatedFaults(services: Services): Services {
  let hasAppStarted = false;
  return {
    ...services,
    camera: addCameraFaults(services.camera),
    files: addStorageFaults(services.files),
    database: addDatabaseFaults(services.database, () => hasAppStarted),
    // A new record's form generates its ID while it renders.
    generateId() {
      if (getOption('forms') === 'renderError') {
        throw new Error('Simulated render error');
      }
      return services.generateId();
    },
    hideLaunchScreen() {
      hasAppStarted = true;
    },
  };
}
