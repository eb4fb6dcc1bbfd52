import {useCallback, useEffect, useState} from 'react';
import {DEVICES} from '../device/devices';
import {subscribeToApp} from './panelEvents';

const LARGE_TEXT_SCALE = 1.3;

const getInitialOptions = () => ({
  deviceId: 'phone',
  theme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  isTextLarge: false,
  isCameraAllowed: true,
  isDiskFull: false,
});

/** Holds the simulated device's state and applies it to each load of the app. */
export function useDeviceOptions(controls) {
  const [options, setOptions] = useState(getInitialOptions);
  const changeOptions = useCallback(
    changes => setOptions(current => ({...current, ...changes})),
    [],
  );

  useEffect(() => {
    controls?.setSafeAreaInsets(DEVICES[options.deviceId].insets);
    controls?.setTextScale(options.isTextLarge ? LARGE_TEXT_SCALE : 1);
    controls?.setCameraStatus(options.isCameraAllowed ? 'granted' : 'denied');
    controls?.setDiskFull(options.isDiskFull);
  }, [controls, options]);

  useEffect(
    () =>
      subscribeToApp('camera-granted', () =>
        changeOptions({isCameraAllowed: true}),
      ),
    [changeOptions],
  );

  return [options, changeOptions];
}
