import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppMark} from 'common/AppMark/AppMark';
import {useTranslation} from 'hooks/useTranslation';
import {RailItem} from './RailItem';
import {ROUTES} from './routes';
import {useStyles} from './styles';

export function Rail() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, left} = useSafeAreaInsets();
  // Outside the stack this is the container, which has no state until the stack mounts.
  const navigation = useNavigation();
  const subscribe = useCallback(
    listener => navigation.addListener('state', listener),
    [navigation],
  );
  const isInSettings = useSyncExternalStore(subscribe, () =>
    Boolean(
      navigation
        .getState()
        ?.routes.some(route => route.name === ROUTES.Settings),
    ),
  );

  function openSection(routeName) {
    navigation.navigate(routeName, undefined, {pop: true});
  }

  return (
    <View style={[styles.rail, {paddingTop: top, paddingLeft: left}]}>
      <View role="tablist" aria-orientation="vertical" style={styles.railItems}>
        <AppMark size={56} />
        <RailItem
          icon="folder"
          label={t('navigation.projects')}
          isSelected={!isInSettings}
          onPress={() => openSection(ROUTES.ProjectList)}
        />
        <RailItem
          icon="settings"
          label={t('navigation.settings')}
          isSelected={isInSettings}
          onPress={() => openSection(ROUTES.Settings)}
        />
      </View>
    </View>
  );
}
