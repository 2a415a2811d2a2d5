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

import type {Camera, CameraPermission} from '../types';
import {toFilePath} from './fileUris';

function getAssetPath(response: ImagePickerResponse): string | null {
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    const {errorCode, errorMessage = 'no message'} = response;
    throw new Error(`Image picker failed (${errorCode}): ${errorMessage}`);
  }
  return toFilePath(uri);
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
    launchPicker: () => Promise<ImagePickerResponse>,
  ): Promise<string | null> {
    if (isPickerOpen) {
      return null;
    }
    isPickerOpen = true;
    try {
      return getAssetPath(await launchPicker());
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
    isCameraMissing = response.errorCode === 'camera_unavailable';
    return response;
  }

  return {
    checkPermission: async () => toCameraPermission(await check(permission)),
    requestPermission,
    openSettings: () => openSettings('application'),
    takePhoto: () => runPicker(launchPermittedCamera),
    chooseFromGallery: () =>
      runPicker(() => launchImageLibrary({mediaType: 'photo'})),
  };
}
