import {View} from 'react-native';
import {Label} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';
import {VersionOption} from './VersionOption';

/** A choice between the current and the replaced value, each as lines of text. */
export function VersionChoice({
  label,
  currentLines,
  replacedLines,
  isRestored,
  onChange,
  ...optionProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.choice}>
      <Label>{label}</Label>
      <View style={styles.options}>
        <VersionOption
          {...optionProps}
          groupLabel={label}
          label={t('sync.conflicts.current')}
          lines={currentLines}
          isSelected={!isRestored}
          onPress={() => onChange(false)}
        />
        <VersionOption
          {...optionProps}
          groupLabel={label}
          label={t('sync.conflicts.replaced')}
          lines={replacedLines}
          isSelected={isRestored}
          onPress={() => onChange(true)}
        />
      </View>
    </View>
  );
}
