import {Platform} from 'react-native';
import {openSettings, request} from 'react-native-permissions';

import {permissions} from 'services/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test('requests the camera permission of the platform', async () => {
  await permissions.requestCamera();

  expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
  [Platform.select({ios: 'unavailable', android: 'denied'}), 'denied'],
])('reads status %s as %s', async (status, expectedResult) => {
  request.mockResolvedValueOnce(status);

  expect(await permissions.requestCamera()).toBe(expectedResult);
});

test('does not pass a press event on as the settings page', async () => {
  await permissions.openSettings({nativeEvent: {}});

  expect(openSettings).toHaveBeenLastCalledWith('application');
});
