export const settings = {
  title: 'Settings',
  backupHeading: 'Backup and restore',
  onlyOnPhone: 'Your records exist only on this phone',
  backupAdvice:
    'If the phone is lost or the app is removed, they are gone. Save a backup after each cleanup and keep a copy somewhere else.',
  lastBackup: 'Last full backup: {{dateTime}}',
  noBackup: 'No full backup yet',
  saveBackup: 'Save backup',
  restore: 'Restore from backup',
  noEventsTitle: 'Nothing to back up yet',
  noEventsMessage: 'Create a cleanup first, then come back to save a backup.',
  displayHeading: 'Display',
  language: 'Language',
  appearance: 'Appearance',
  choice: {
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  storageHeading: 'What is stored and where',
  storage: {
    records: {
      label: 'Records',
      text: 'Cleanups, unsaved entries and settings stay in the app’s private storage. The phone’s cloud backup leaves them out.',
    },
    photos: {
      label: 'Photos',
      text: 'The app keeps its own smaller copy of each photo, without location data.',
    },
    sharing: {
      label: 'Sharing',
      text: 'There is no account, and nothing is sent anywhere. Reports and backups leave the phone only when you share or save them. Anyone who has a backup file can read it.',
    },
  },
  disclaimerHeading: 'Disclaimer',
  version: 'Strandline {{version}}',
};
