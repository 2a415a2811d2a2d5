import {screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

import {createCamera} from '../../services/native/camera';
import {launchAtEvent, pressControl} from '../support/app';
import {createActiveCleanup} from '../support/testRepository';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => {
  require('react-native').NativeModules.ImagePicker = {launchCamera: jest.fn()};
  return jest.requireActual('react-native-image-picker');
});

const NOTICE = 'No camera is available on this device';

/** Runs the real adapter and library over a native module that sends `response`. */
async function takePhoto(response) {
  NativeModules.ImagePicker.launchCamera.mockImplementation(
    (_options, callback) => callback(response),
  );
  const {services} = await createActiveCleanup();
  await launchAtEvent({...services, camera: createCamera()});
  await pressControl(/North cove/);
  await pressControl(/^Add photo/);
  await pressControl('Take photo');
}

it.each([
  ['camera', {errorCode: 'camera_unavailable'}],
  [
    'camera app',
    {errorCode: 'others', errorMessage: 'No Activity found to handle Intent'},
  ],
])(
  'shows the notice on the first attempt without a %s',
  async (_name, response) => {
    await takePhoto(response);

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(screen.getByText('Choose from gallery')).toBeOnTheScreen();
    expect(
      screen.queryByText('Photo not saved', {includeHiddenElements: true}),
    ).toBeNull();
  },
);

it('says that the photo was not saved after any other failure', async () => {
  await takePhoto({errorCode: 'others', errorMessage: 'Activity error'});

  expect(screen.getByText('Photo not saved')).toBeOnTheScreen();
});
