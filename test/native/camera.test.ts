import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {check, request} from 'react-native-permissions';

import {createCamera} from '../../services/native/camera';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO_RESPONSE = {assets: [{uri: 'file:///cache/North%20cove.jpg'}]};

function setPermissionStatus(status) {
  check.mockResolvedValue(status);
  request.mockResolvedValue(status);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermissionStatus('granted');
  launchCamera.mockResolvedValue(PHOTO_RESPONSE);
  launchImageLibrary.mockResolvedValue(PHOTO_RESPONSE);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('reports the status %s as %s', async (status, expected) => {
  setPermissionStatus(status);
  const camera = createCamera();

  expect(await camera.checkPermission()).toBe(expected);
  expect(await camera.requestPermission()).toBe(expected);
});

it("checks the platform's camera permission without prompting", async () => {
  await createCamera().checkPermission();

  expect(check).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(request).not.toHaveBeenCalled();
});

it('returns the decoded path of the photo', async () => {
  expect(await createCamera().takePhoto()).toBe('/cache/North cove.jpg');
});

it.each(['denied', 'blocked'])(
  'does not open the camera when the permission is %s',
  async status => {
    setPermissionStatus(status);

    await expect(createCamera().takePhoto()).rejects.toThrow('denied');
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

it('opens the gallery when the camera permission is blocked', async () => {
  setPermissionStatus('blocked');

  expect(await createCamera().chooseFromGallery()).toBe(
    '/cache/North cove.jpg',
  );
});

it('returns null when the user cancels', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await createCamera().takePhoto()).toBeNull();
});

it('reports unavailable after a launch finds no camera', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});
  const camera = createCamera();

  await expect(camera.takePhoto()).rejects.toThrow('camera_unavailable');
  expect(await camera.checkPermission()).toBe('unavailable');
});

it('ignores a second launch while a picker is open', async () => {
  const camera = createCamera();

  const paths = await Promise.all([
    camera.takePhoto(),
    camera.chooseFromGallery(),
  ]);

  expect(paths).toEqual(['/cache/North cove.jpg', null]);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

it('launches again after a picker error', async () => {
  launchCamera.mockResolvedValueOnce({errorCode: 'others', errorMessage: 'x'});
  const camera = createCamera();
  await expect(camera.takePhoto()).rejects.toThrow('others');

  expect(await camera.takePhoto()).toBe('/cache/North cove.jpg');
});
