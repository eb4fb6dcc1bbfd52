import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {imagePicker} from 'services/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const createAsset = uri => ({
  uri,
  width: 4032,
  height: 3024,
  type: 'image/jpg',
});

const CAMERA_ERROR_CASES = Platform.select({
  ios: [[{errorCode: 'camera_unavailable'}, 'cameraUnavailable']],
  android: [
    [{errorCode: 'camera_unavailable'}, 'cameraUnavailable'],
    [{errorCode: 'permission'}, 'permissionDenied'],
    [
      {errorCode: 'others', errorMessage: 'No Activity found to handle Intent'},
      'cameraUnavailable',
    ],
    [
      {
        errorCode: 'others',
        errorMessage:
          'This library does not require Manifest.permission.CAMERA, if you add this permission in manifest then you have to obtain the same.',
      },
      'permissionDenied',
    ],
  ],
});

describe('takePhoto', () => {
  test('resolves the decoded path of the photo', async () => {
    launchCamera.mockResolvedValue({
      assets: [createAsset('file:///tmp/photo%201.jpg')],
    });

    expect(await imagePicker.takePhoto()).toEqual([{path: '/tmp/photo 1.jpg'}]);
  });

  test('resolves an empty list on cancel', async () => {
    launchCamera.mockResolvedValue({didCancel: true});

    expect(await imagePicker.takePhoto()).toEqual([]);
  });

  test.each(CAMERA_ERROR_CASES)(
    'rejects %j with %s',
    async (response, code) => {
      launchCamera.mockResolvedValue(response);

      await expect(imagePicker.takePhoto()).rejects.toMatchObject({code});
    },
  );
});

describe('pickPhotos', () => {
  test('resolves the photos in selection order', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: ['file:///tmp/b.jpg', 'file:///tmp/a.png'].map(createAsset),
    });

    expect(await imagePicker.pickPhotos({limit: 5})).toEqual([
      {path: '/tmp/b.jpg'},
      {path: '/tmp/a.png'},
    ]);
  });

  test('passes the limit and no option that needs library access', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    await imagePicker.pickPhotos({limit: 5});

    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      selectionLimit: 5,
      assetRepresentationMode: 'compatible',
    });
  });

  test('keeps the other photos when one did not load', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        {uri: 'file:///tmp/a.jpg', width: 0, height: 0},
        {uri: 'file:///tmp/b.jpg', width: 800, height: 600},
      ],
    });

    expect(await imagePicker.pickPhotos({limit: 2})).toContainEqual({
      path: '/tmp/b.jpg',
    });
  });

  test.each([{errorCode: 'others'}, {assets: [{}]}])(
    'rejects %j with imageUnreadable',
    async response => {
      launchImageLibrary.mockResolvedValue(response);

      await expect(imagePicker.pickPhotos({limit: 1})).rejects.toMatchObject({
        code: 'imageUnreadable',
      });
    },
  );
});
