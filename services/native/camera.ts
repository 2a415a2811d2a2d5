import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';

import type {Camera, CameraPermission, PickedPhoto} from '../types';
import {toFilePath} from './fileUris';

/** The iOS picker holds every selected photo in memory at once. */
const MAX_SELECTION_COUNT = 20;

function toPickedPhotos(
  response: ImagePickerResponse,
  source: PickedPhoto['source'],
): PickedPhoto[] {
  if (response.didCancel) {
    return [];
  }
  // The other file names are random.
  const hasNames = source === 'gallery' && Platform.OS === 'android';
  const photos = (response.assets ?? []).flatMap(({uri, fileName = null}) =>
    uri
      ? {path: toFilePath(uri), source, name: hasNames ? fileName : null}
      : [],
  );
  if (photos.length === 0) {
    const {errorCode, errorMessage = 'no message'} = response;
    throw new Error(`Image picker failed (${errorCode}): ${errorMessage}`);
  }
  return photos;
}

function launchGallery(): Promise<ImagePickerResponse> {
  return launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: MAX_SELECTION_COUNT,
    // Android would convert HEIC to JPEG and drop the EXIF time.
    assetRepresentationMode: Platform.OS === 'android' ? 'current' : 'auto',
  });
}

/** Android reports a missing or disabled camera app only in the message. */
function isMissingCameraError({
  errorCode,
  errorMessage,
}: ImagePickerResponse): boolean {
  return (
    errorCode === 'camera_unavailable' ||
    /^No Activity found/.test(errorMessage ?? '')
  );
}

export function createCamera(): Camera {
  const permission =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  // The permission status does not reveal missing hardware; only a launch does.
  let isCameraMissing = false;
  let isPickerOpen = false;

  function toCameraPermission(status: PermissionStatus): CameraPermission {
    if (isCameraMissing || status === RESULTS.UNAVAILABLE) {
      return 'unavailable';
    }
    return status === RESULTS.GRANTED ? 'granted' : 'denied';
  }

  async function requestPermission(): Promise<CameraPermission> {
    return toCameraPermission(await request(permission));
  }

  /** Ignores a second launch, which would replace the first one's callback. */
  async function runPicker(
    source: PickedPhoto['source'],
    launchPicker: () => Promise<ImagePickerResponse>,
  ): Promise<PickedPhoto[]> {
    if (isPickerOpen) {
      return [];
    }
    isPickerOpen = true;
    try {
      return toPickedPhotos(await launchPicker(), source);
    } finally {
      isPickerOpen = false;
    }
  }

  /** Without the permission, iOS would show a black viewfinder. */
  async function launchPermittedCamera(): Promise<ImagePickerResponse> {
    const cameraPermission = await requestPermission();
    if (cameraPermission !== 'granted') {
      throw new Error(`Camera permission is ${cameraPermission}`);
    }
    const response = await launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
    isCameraMissing = isMissingCameraError(response);
    return response;
  }

  return {
    getPermission: async () => toCameraPermission(await check(permission)),
    requestPermission,
    openSettings: () => openSettings('application'),
    takePhoto: () => runPicker('camera', launchPermittedCamera),
    chooseFromGallery: () => runPicker('gallery', launchGallery),
  };
}
