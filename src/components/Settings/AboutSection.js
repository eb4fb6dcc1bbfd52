import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {AppMark} from 'common/AppMark/AppMark';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {BodyStrong, Caption} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {version} from '../../../package.json';
import {PrivacySheet} from './PrivacySheet';
import {Section} from './Section';
import {styles} from './styles';

export function AboutSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isPrivacyVisible, setIsPrivacyVisible] = useState(false);
  return (
    <Section title={t('settings.sections.about')}>
      <ListGroup>
        <ListRow
          icon="shield-check"
          title={t('settings.privacy.title')}
          onPress={() => setIsPrivacyVisible(true)}
        />
        <ListRow
          icon="scale"
          title={t('licences.title')}
          onPress={() => navigation.navigate(ROUTES.Licences)}
        />
      </ListGroup>
      <View style={styles.version}>
        <AppMark />
        <View style={styles.flexible}>
          <BodyStrong>{t('settings.version', {version})}</BodyStrong>
          <Caption>{t('settings.tagline')}</Caption>
        </View>
      </View>
      <PrivacySheet
        isVisible={isPrivacyVisible}
        onClose={() => setIsPrivacyVisible(false)}
      />
    </Section>
  );
}
