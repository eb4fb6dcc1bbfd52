import {memo} from 'react';
import {View} from 'react-native';
import {useIsTablet} from 'hooks/useIsTablet';
import {useTranslation} from 'hooks/useTranslation';
import {getDecimalSeparator} from 'localization/formatLength';
import {KeypadKey} from './KeypadKey';
import {useStyles} from './styles';

/** The app's own keypad: iOS hides its keyboard while a meter is connected. */
export const Keypad = memo(function Keypad({controller, hasDecimalKey}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();

  const renderCharacter = (character, isDisabled) => (
    <KeypadKey
      key={character}
      variant="digitKey"
      label={character}
      isDisabled={isDisabled}
      onPress={() => controller.pressCharacter(character)}
    />
  );
  const renderAction = (name, icon, onPress) => (
    <KeypadKey
      variant="actionKey"
      label={t(`readingInput.${name}`)}
      icon={icon}
      onPress={onPress}
    />
  );
  const renderDigits = digits =>
    [...digits].map(digit => renderCharacter(digit));

  // Laid out in columns, because Next is two rows high.
  return (
    <View
      role="group"
      aria-label={t('readingInput.keypad')}
      style={[styles.keypad, isTablet && styles.tabletKeypad]}>
      <View style={styles.digitBlock}>
        <View style={styles.keyRow}>{renderDigits('123')}</View>
        <View style={styles.keyRow}>{renderDigits('456')}</View>
        <View style={styles.keyRow}>{renderDigits('789')}</View>
        <View style={styles.keyRow}>
          {renderCharacter(getDecimalSeparator(i18n.language), !hasDecimalKey)}
          {renderCharacter('0')}
          {renderAction('hideKeypad', 'chevron-down', controller.hideKeypad)}
        </View>
      </View>
      <View style={styles.keyColumn}>
        <View style={styles.keyColumn}>
          {renderAction('backspace', 'delete', controller.pressBackspace)}
          {renderAction('previous', 'arrow-left', controller.pressPrevious)}
        </View>
        <View style={styles.keyColumn}>
          <KeypadKey
            variant="nextKey"
            label={t('readingInput.next')}
            onPress={controller.pressNext}
          />
        </View>
      </View>
    </View>
  );
});
