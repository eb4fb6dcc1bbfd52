import {View} from 'react-native';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {Icon} from 'common/Icon/Icon';
import {Body, BodyStrong} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {styles} from './styles';

const TOPIC_ICONS = {
  collection: 'shield-check',
  storage: 'smartphone',
  photos: 'camera',
  sharing: 'share',
};

export function PrivacySheet({isVisible, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('settings.privacy.title')}
      onClose={onClose}>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <View key={topic} style={styles.privacyTopic}>
          <Icon name={icon} color="accentText" />
          <View style={styles.flexible}>
            <BodyStrong>{t(`settings.privacy.${topic}.title`)}</BodyStrong>
            <Body color="textMuted">{t(`settings.privacy.${topic}.text`)}</Body>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}
