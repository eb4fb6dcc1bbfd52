import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {Label} from 'common/Text/Text';
import {UNITS} from 'domain/enums';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

const OPTIONS = UNITS.map(units => ({value: units, label: units}));

export function UnitsField({control, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {field} = useController({control, name: 'units'});
  return (
    <View style={styles.field}>
      <Label aria-hidden>{t('projectForm.units')}</Label>
      <SegmentedControl
        label={t('projectForm.units')}
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
        isDisabled={isReadOnly}
      />
    </View>
  );
}
