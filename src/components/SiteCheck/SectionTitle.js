import {View} from 'react-native';
import {Badge} from 'common/Badge/Badge';
import {Caption, Heading} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function SectionTitle({section: {key, findingCount}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.sectionTitle}>
      <View style={styles.titleLine}>
        <Heading role="heading">{t(`siteCheck.${key}`)}</Heading>
        <Badge
          tone={key === 'warnings' ? 'warning' : 'neutral'}
          label={String(findingCount)}
        />
      </View>
      <Caption>{t(`siteCheck.${key}Detail`)}</Caption>
    </View>
  );
}
