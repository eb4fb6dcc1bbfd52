import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {useConfirm} from 'common/Confirm/useConfirm';
import {ReadingField} from 'common/ReadingInput/ReadingField';
import {Caption} from 'common/Text/Text';
import {DEFAULT_SIZE_SETTINGS} from 'domain/sizeRules';
import {Section} from './Section';
import {hasSameSizeSettings, SIZE_SETTING_GROUPS} from './sizeSettingGroups';
import {styles} from './styles';

export function SizeSettingsSection({controller, values, onChange}) {
  const {t} = useTranslation();
  const confirm = useConfirm();

  async function restoreDefaults() {
    controller.hideKeypad();
    const isConfirmed = await confirm({
      title: t('settings.restoreDefaults.title'),
      message: t('settings.restoreDefaults.message'),
      confirmLabel: t('settings.restoreDefaults.confirm'),
    });
    if (isConfirmed) {
      controller.clearHistory();
      await onChange(DEFAULT_SIZE_SETTINGS);
    }
  }

  return (
    <>
      {Object.entries(SIZE_SETTING_GROUPS).map(([groupName, rulesByField]) => (
        <Section
          key={groupName}
          title={t(`settings.sizeRules.${groupName}`)}
          detail="mm">
          <View style={styles.fieldRow}>
            {Object.entries(rulesByField).map(([field, rule]) => (
              <ReadingField
                key={field}
                controller={controller}
                field={field}
                label={t(`settings.sizeRules.${rule}`)}
                accessibleName={t(`settings.sizeRules.names.${field}`)}
                valueMm={values[field]}
                style={groupName === 'thresholds' && styles.wideField}
              />
            ))}
          </View>
        </Section>
      ))}
      <Caption>{t('settings.sizeRules.note')}</Caption>
      <Button
        isCompact
        variant="secondary"
        icon="rotate-ccw"
        label={t('settings.restoreDefaults.action')}
        isDisabled={hasSameSizeSettings(values, DEFAULT_SIZE_SETTINGS)}
        onPress={restoreDefaults}
        style={styles.restoreDefaults}
      />
    </>
  );
}
