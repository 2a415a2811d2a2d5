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
  startup: {
    details: 'Technical details: {{message}}',
    databaseFailure: {
      unreadable: {
        title: 'Your records could not be opened',
        message:
          'The phone may be out of storage, or the database may be damaged. Free up some space or restart the phone, then try again.',
      },
      damaged: {
        title: 'Your records are damaged',
        message:
          'The database cannot be read. Save a copy of it, because an expert may be able to recover your records.',
      },
      newerVersion: {
        title: 'Update Strandline',
        message:
          'Your records were saved by a newer version of the app. Install the latest version to open them.',
      },
      migrationFailed: {
        title: 'Your records could not be prepared',
        message:
          'Setting up the database for this version did not finish. Free up some storage space, then try again.',
      },
    },
    nothingDeleted: 'Nothing has been deleted',
    keepInstalled:
      'Do not remove the app: that would delete your records and photos.',
    saveCopy: 'Save a copy of the database',
    copyDocumentName: 'database',
    savingCopy: 'Preparing the copy',
    copySaved: 'Copy saved. It does not include photos.',
    copyNotSaved: 'Copy not saved',
    crashTitle: 'Something went wrong',
    crashMessage:
      'This screen could not be shown. Everything that you saved is still there.',
    backToEvents: 'Back to cleanups',
    draftKept: 'Your unsaved entries are kept',
    draftAdvice:
      'They come back when you open their form. If this screen comes back too, discard them.',
    discardDrafts: 'Discard unsaved entries',
    discardDraftsTitle: 'Discard unsaved entries?',
    discardDraftsMessage:
      'What you entered and have not saved is removed from every form. Saved records stay.',
  },
};
