import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

export const permissions = {
  async requestCamera() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    return status === RESULTS.GRANTED ? 'granted' : 'denied';
  },

  openSettings: () => openSettings('application'),
};
