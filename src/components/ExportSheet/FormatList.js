import {View} from 'react-native';
import {FORMATS} from 'exports/formats';
import {useTranslation} from 'hooks/useTranslation';
import {FormatOption} from './FormatOption';
import {useStyles} from './styles';

export function FormatList({value, onChange, isLocked}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('exportSheet.format')}
      style={styles.formats}>
      {Object.keys(FORMATS).map(format => (
        <FormatOption
          key={format}
          format={format}
          isSelected={format === value}
          isDisabled={isLocked && format !== value}
          onPress={() => onChange(format)}
        />
      ))}
    </View>
  );
}
