export const backup = {
  documentName: 'backup',
  saving: 'Preparing the backup',
  keepOpen: 'Keep the app open until this has finished.',
  saved: 'Backup saved',
  notSavedTitle: 'Backup not saved',
  notSavedMessage:
    'The file could not be written. Check the free storage space, or choose another place to save it. Your records are unchanged.',
  overLimit:
    'This is more than one backup can hold: {{gigabytes, number}} GB, {{entryCount, number}} files and {{megabytes, number}} MB of records. Back up each cleanup from its own menu instead.',
  missingPhotos_one:
    '{{count, number}} photo is not in the backup, because its file is missing on this phone. Everything else is in it.',
  missingPhotos_other:
    '{{count, number}} photos are not in the backup, because their files are missing on this phone. Everything else is in it.',
  restore: {
    title: 'Restore',
    introTitle: 'Restore from a backup',
    introMessage:
      'Choose a Strandline backup (.zip). You will see what is in it first, and nothing on this phone is overwritten.',
    chooseFile: 'Choose backup file',
    chooseAnotherFile: 'Choose another file',
    checking: 'Checking the backup',
    restoring: 'Restoring your cleanups',
    createdAt: 'Backup from {{dateTime}}',
    newEvents: 'Will be added',
    restoredEvents: 'Added',
    skippedEvents: 'Skipped: already on this phone',
    skippedNote:
      'These stay as they are. To use the version in the backup, first delete the cleanup on this phone.',
    nothingOverwritten: 'Nothing on this phone will be overwritten.',
    nothingNew: 'There is nothing new in this backup.',
    confirm_one: 'Restore {{count, number}} cleanup',
    confirm_other: 'Restore {{count, number}} cleanups',
    restored_one: '{{count, number}} cleanup restored',
    restored_other: '{{count, number}} cleanups restored',
    showEvents: 'Show cleanups',
    failedTitle: 'Nothing was restored',
    failedMessage:
      'The phone could not read or store the backup. Check the free storage space and try again.',
  },
  failure: {
    unreadableFile:
      'This file could not be read. It may be empty or not downloaded yet, or the phone may be out of storage.',
    unreadableArchive:
      'This file is not a zip file, or it was cut off while being copied. Copy the backup again and choose the .zip file.',
    extractionFailed:
      'This zip file is damaged or protected by a password, so it cannot be unpacked. Try another copy of the backup.',
    notBackup:
      'This zip file is not a Strandline backup. Choose a file that was saved with “Save backup”.',
    multipleBackups:
      'This zip file holds more than one backup. Zip and restore each backup on its own.',
    unreadableManifest:
      'The records in this backup (backup.json) are damaged, or were not saved as UTF-8 text. Try the original backup.',
    newerFormat:
      'This backup was made by a newer version of Strandline. Update the app, then try again.',
    invalidField:
      'A record has a value that is missing or not allowed: {{location}}',
    brokenReference:
      'A record points to another record that is not in the backup: {{location}}',
    duplicateValue: 'A value that must be unique appears twice: {{location}}',
    constraintViolation:
      'The records in this backup contradict each other, or clash with a cleanup on this phone. Try the original backup.',
    unsafePath: 'This backup points to a file outside the zip file: {{path}}',
    photoAbsent: 'A photo is missing from this backup: {{path}}',
    tooManyEntries:
      'This zip file holds more than {{entryCount, number}} files, which is the limit for a backup.',
    archiveTooLarge:
      'This backup is larger than the limit of {{gigabytes, number}} GB when unpacked.',
    manifestTooLarge:
      'The records in this backup are larger than the limit of {{megabytes, number}} MB.',
    notEnoughStorage:
      'There is not enough storage on this phone. About {{megabytes, number}} MB must be free. Free up some space and try again.',
  },
};
