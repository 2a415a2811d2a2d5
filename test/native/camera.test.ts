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
const CAMERA_PHOTO = {
  path: '/cache/North cove.jpg',
  source: 'camera',
  name: null,
};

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

  expect(await camera.getPermission()).toBe(expected);
  expect(await camera.requestPermission()).toBe(expected);
});

it("checks the platform's camera permission without prompting", async () => {
  await createCamera().getPermission();

  expect(check).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  expect(request).not.toHaveBeenCalled();
});

it('returns the decoded path of the photo', async () => {
  expect(await createCamera().takePhoto()).toEqual([CAMERA_PHOTO]);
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

  expect(await createCamera().chooseFromGallery()).toMatchObject([
    {path: '/cache/North cove.jpg', source: 'gallery'},
  ]);
});

it('returns every selected photo, with its name on Android', async () => {
  const names = ['IMG_1.jpg', 'IMG_2.jpg'];
  launchImageLibrary.mockResolvedValue({
    assets: names.map(name => ({uri: `file:///cache/${name}`, fileName: name})),
  });

  const photos = await createCamera().chooseFromGallery();

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({selectionLimit: 20}),
  );
  expect(photos.map(photo => photo.name)).toEqual(
    Platform.OS === 'android' ? names : [null, null],
  );
});

it('returns no photo when the user cancels', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await createCamera().takePhoto()).toEqual([]);
});

it('reports unavailable after a launch finds no camera', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});
  const camera = createCamera();

  await expect(camera.takePhoto()).rejects.toThrow('camera_unavailable');
  expect(await camera.getPermission()).toBe('unavailable');
});

it('ignores a second launch while a picker is open', async () => {
  const camera = createCamera();

  const results = await Promise.all([
    camera.takePhoto(),
    camera.chooseFromGallery(),
  ]);

  expect(results).toEqual([[CAMERA_PHOTO], []]);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

it('launches again after a picker error', async () => {
  launchCamera.mockResolvedValueOnce({errorCode: 'others', errorMessage: 'x'});
  const camera = createCamera();
  await expect(camera.takePhoto()).rejects.toThrow('others');

  expect(await camera.takePhoto()).toEqual([CAMERA_PHOTO]);
});
