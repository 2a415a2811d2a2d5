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
  compare: 'Compare',
};
