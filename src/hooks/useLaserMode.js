import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {usePreference} from './usePreference';
import {useServices} from './useServices';

/**
 * Returns the remembered Laser mode and its setter, and keeps the display on
 * while it is enabled: a locked phone drops the meter's readings.
 */
export function useLaserMode({isReadOnly}) {
  const {keepAwake} = useServices();
  const [isLaserMode, setIsLaserMode] = usePreference('laserMode', true);
  const isMeasuring = useIsFocused() && isLaserMode && !isReadOnly;

  useEffect(() => {
    if (isMeasuring) {
      keepAwake.setKeepAwake(true);
      return () => keepAwake.setKeepAwake(false);
    }
  }, [isMeasuring, keepAwake]);

  return [isLaserMode, setIsLaserMode];
}
