import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {IconButton} from 'common/IconButton/IconButton';
import {useTranslation} from 'hooks/useTranslation';
import {HeaderTitle} from './HeaderTitle';
import {styles} from './styles';

const LEADING_ICONS = {back: 'chevron-left', close: 'x'};

/** `leading` is 'back', 'close' or 'none'. `children` are the trailing actions. */
export function Header({leading = 'back', onBack, children, ...titleProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasLeading = leading !== 'none';
  return (
    <View style={[styles.header, !hasLeading && styles.withoutLeading]}>
      {hasLeading && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={leading === 'close' ? t('common.close') : t('common.back')}
          size={24}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <HeaderTitle {...titleProps} />
      {children}
    </View>
  );
}
