import {readFileSync} from 'node:fs';

import {unzipSync, zipSync} from 'fflate';

import {
  chooseFile,
  goBack,
  openActiveEvent,
  pressControl,
  setOption,
  waitForText,
} from './steps.mjs';

const BACKUP_PATH = 'test/fixtures/version1/backup.zip';

/** The fixture's backup, in which one photo is empty. */
function createDamagedFile() {
  const entries = unzipSync(readFileSync(BACKUP_PATH));
  const photoPath = Object.keys(entries).find(path => path.endsWith('.jpg'));
  return {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(zipSync({...entries, [photoPath]: new Uint8Array()})),
  };
}

export const BACKUP_FLOWS = [
  {
    query: {sampleData: ''},
    scenes: {
      'restore-damaged-photo': [
        pressControl('shell.acceptDisclaimer'),
        pressControl('settings.title'),
        pressControl('settings.restore'),
        chooseFile('backup.restore.chooseFile', createDamagedFile()),
        waitForText('backup.restore.damagedPhotos', {count: 1}),
      ],
      'restore-failed': [
        setOption('storage', 'full'),
        pressControl('backup.restore.confirm', {count: 4}),
        waitForText('backup.restore.failedTitle'),
      ],
      'settings-backup-current': [
        setOption('storage', ''),
        pressControl('common.retry'),
        pressControl('backup.restore.showEvents'),
        pressControl('settings.title'),
        waitForText('backup.status.current'),
      ],
      'events-backup-notice': [
        goBack,
        openActiveEvent,
        pressControl('eventTransition.finish'),
        goBack,
        waitForText('backup.status.notice', {count: 1}),
      ],
      'restore-different': [
        pressControl('settings.title'),
        pressControl('settings.restore'),
        chooseFile('backup.restore.chooseFile', BACKUP_PATH),
        waitForText('backup.restore.differentEvents'),
      ],
      'restore-copy-added': [
        pressControl('backup.restore.addCopy'),
        waitForText('backup.restore.showEvents'),
      ],
      'restore-loading': [
        pressControl('backup.restore.showEvents'),
        pressControl('settings.title'),
        pressControl('settings.restore'),
        setOption('database', 'slowReads'),
        chooseFile('backup.restore.chooseFile', BACKUP_PATH),
        waitForText('backup.restore.checking'),
      ],
    },
  },
];
