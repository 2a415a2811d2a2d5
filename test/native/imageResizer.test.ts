import {NativeModules} from 'react-native';

import {imageResizer} from '../../services/native/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => {
  require('react-native').NativeModules.ImageResizer = {
    createResizedImage: jest.fn(),
  };
  return jest.requireActual('@bam.tech/react-native-image-resizer');
});

const {createResizedImage} = NativeModules.ImageResizer;
const OPTIONS = {maxSide: 2048, quality: 70};

it('requests a JPEG that is never upscaled and has no metadata', async () => {
  createResizedImage.mockResolvedValueOnce({path: '/cache/resized.jpg'});

  const path = await imageResizer.resizeImage('/cache/a #1.jpg', OPTIONS);

  const [uri, width, height, format, quality, , onlyScaleDown, , , keepMeta] =
    createResizedImage.mock.lastCall;
  expect({path, uri, width, height, format, quality}).toEqual({
    path: '/cache/resized.jpg',
    uri: 'file:///cache/a%20%231.jpg',
    width: 2048,
    height: 2048,
    format: 'JPEG',
    quality: 70,
  });
  expect(onlyScaleDown).toBe(true);
  expect(keepMeta).toBe(false);
});

it('rejects when the resize fails', async () => {
  createResizedImage.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(imageResizer.resizeImage('/a.jpg', OPTIONS)).rejects.toThrow(
    'ENOSPC',
  );
});
