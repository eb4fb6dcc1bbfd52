import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Icon} from 'common/Icon/Icon';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function NoFindings({openingCount}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const content =
    openingCount === 0
      ? {
          icon: 'clipboard-check',
          title: t('siteCheck.empty.title'),
          message: t('siteCheck.empty.message'),
        }
      : {
          illustration: (
            <View style={styles.allClearMark}>
              <Icon name="check" size={44} color="successText" />
            </View>
          ),
          title: t('siteCheck.allClear.title'),
          message: t('siteCheck.allClear.message', {count: openingCount}),
        };
  return (
    <EmptyState {...content}>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
