export const photos = {
  title: 'Photo',
  heading: 'Photos',
  add: 'Add photo',
  take: 'Take photo',
  chooseFromGallery: 'Choose from gallery',
  kindLabel: 'Photo type',
  name: {
    before: 'Before photo, {{time}}',
    after: 'After photo, {{time}}',
    spot: 'Spot photo, {{time}}',
  },
  saving: 'Saving photo',
  saved: 'Photo saved',
  notSaved: 'Photo not saved',
  notSavedHint:
    'The photo could not be stored. Free up some space and try again, or save without it.',
  fileMissing: 'Photo file is missing',
  permissionTitle: 'Camera access is off',
  permissionMessage:
    'To take photos, allow Strandline to use the camera in your phone’s settings. You can still choose a photo from the gallery.',
  openSettings: 'Open settings',
  noCamera: 'No camera is available on this device',
  delete: 'Delete photo',
  deleteTitle: 'Delete this photo?',
  deleteMessage: 'It is removed from Strandline and cannot be brought back.',
  deleted: 'Photo deleted',
  share: 'Share photo',
  shareFailedTitle: 'The photo was not shared',
  shareFailedMessage:
    'Its file is missing, or the phone is out of storage space.',
  compare: 'Compare',
  modeLabel: 'View',
  sideBySide: 'Side by side',
  swipe: 'Swipe',
  swipeLabel: 'Divider between the before and the after photo',
  missing: {
    before: 'Before photo missing',
    after: 'After photo missing',
  },
  capture: {
    before: 'Add before photo',
    after: 'Add after photo',
  },
  show: {
    before: 'Show before photo {{number}}',
    after: 'Show after photo {{number}}',
  },
  startCondition: 'Starting condition',
  collectedHere: 'Collected here',
  noSectionsTitle: 'Nothing to compare yet',
  noSectionsMessage:
    'Add a section, then photograph it before and after cleaning.',
};
