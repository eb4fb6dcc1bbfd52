import {ActivityIndicator, View} from 'react-native';
import {useTranslation} from 'hooks/useTranslation';
import {useTheme} from 'theme/useTheme';
import {styles} from './styles';

export function LoadingState() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
    </View>
  );
}
