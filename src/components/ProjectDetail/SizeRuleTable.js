import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {Body, BodyStrong} from 'common/Text/Text';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useStyles} from './styles';

export function SizeRuleTable({title, fields, project}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatLengthWithUnit} = useLengthFormat('mm');
  return (
    <View style={styles.summarySection}>
      <SectionHeader title={title} />
      {fields.map(field => (
        <View key={field} accessible style={styles.tableRow}>
          <Body color="textMuted" style={styles.growing}>
            {t(`sizeRules.${field}`)}
          </Body>
          <BodyStrong>{formatLengthWithUnit(project[field])}</BodyStrong>
        </View>
      ))}
    </View>
  );
}
