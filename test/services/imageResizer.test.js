import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';

import {imageResizer} from 'services/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const REQUEST = {path: '/tmp/photo 1.heic', maxEdge: 2048, quality: 80};
const OUTPUT_NAME = Platform.select({ios: 'a.jpg', android: 'a.JPEG'});
const OUTPUT = {
  path: `/cache/${OUTPUT_NAME}`,
  width: 1536,
  height: 2048,
  size: 600000,
};

beforeEach(() => {
  ImageResizer.createResizedImage.mockResolvedValue({
    ...OUTPUT,
    name: OUTPUT_NAME,
    uri: `file://${OUTPUT.path}`,
  });
});

test('resolves the path, dimensions and size of the output', async () => {
  expect(await imageResizer.resizeImage(REQUEST)).toEqual(OUTPUT);
});

test('requests a JPEG that has no metadata and is never enlarged', async () => {
  await imageResizer.resizeImage(REQUEST);

  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///tmp/photo%201.heic',
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('requests a PNG for the png format', async () => {
  await imageResizer.resizeImage({...REQUEST, format: 'png'});

  const [, , , format] = ImageResizer.createResizedImage.mock.lastCall;
  expect(format).toBe('PNG');
});
