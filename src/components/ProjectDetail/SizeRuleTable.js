import {View} from 'react-native';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {ValueRow} from 'common/ValueRow/ValueRow';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

export function SizeRuleTable({title, fields, project}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatLengthWithUnit} = useLengthFormat('mm');
  return (
    <View style={styles.summarySection}>
      <SectionHeader title={title} />
      {fields.map(field => (
        <ValueRow
          key={field}
          label={t(`sizeRules.${field}`)}
          value={formatLengthWithUnit(project[field])}
        />
      ))}
    </View>
  );
}
