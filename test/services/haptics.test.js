import {Platform, Vibration} from 'react-native';

import {haptics} from 'services/haptics';

beforeEach(() => jest.spyOn(Vibration, 'vibrate').mockImplementation());

test('vibrates once for a success', () => {
  haptics.vibrateSuccess();

  expect(Vibration.vibrate).toHaveBeenLastCalledWith(50);
});

test('vibrates twice for a failure, in the pattern format of the platform', () => {
  haptics.vibrateFailure();

  expect(Vibration.vibrate).toHaveBeenLastCalledWith(
    Platform.select({ios: [0, 600], android: [0, 150, 100, 150]}),
  );
});
