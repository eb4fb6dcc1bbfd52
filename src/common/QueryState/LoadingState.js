import {useEffect, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useTranslation} from 'hooks/useTranslation';
import {useTheme} from 'theme/useTheme';
import {styles} from './styles';

// Most queries take a frame or two, and the indicator would only flash.
const INDICATOR_DELAY_MS = 200;

export function LoadingState() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [hasIndicator, setHasIndicator] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setHasIndicator(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.loading}>
      {hasIndicator && (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      )}
    </View>
  );
}
