export const shell = {
  disclaimerTitle: 'Before you start',
  acceptDisclaimer: 'I understand',
  details: 'Technical details: {{message}}',
  databaseFailure: {
    unreadable: {
      title: 'Your records could not be opened',
      message:
        'The phone may be out of storage, or the database may be damaged. Free up some space or restart the phone, then try again. If that does not help, save a copy of the database before you reinstall the app and restore a backup.',
    },
    damaged: {
      title: 'Your records are damaged',
      message:
        'Save a copy of the database, because an expert may be able to repair it. If you have a recent backup, you can then reinstall the app and restore it.',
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
  keepInstalled: 'Removing the app would delete your records and photos.',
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
};
