import {Button} from 'common/Button/Button';
import {useConfirm} from 'common/Confirm/useConfirm';
import {
  CLEARANCE_RULES,
  THRESHOLD_RULES,
} from 'common/SizeRulesFields/ruleGroups';
import {SizeRulesFields} from 'common/SizeRulesFields/SizeRulesFields';
import {Caption} from 'common/Text/Text';
import {DEFAULT_SIZE_SETTINGS} from 'domain/sizeRules';
import {useTranslation} from 'hooks/useTranslation';
import {hasSameSizeSettings} from './sizeSettingFields';
import {styles} from './styles';

export function SizeSettingsSection({controller, values, getLabel, onChange}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const fieldProps = {controller, values, getLabel};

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
      <SizeRulesFields
        {...fieldProps}
        title={t('settings.sizeRules.new')}
        rules={CLEARANCE_RULES}
        fieldSuffix="New"
      />
      <SizeRulesFields
        {...fieldProps}
        title={t('settings.sizeRules.replacement')}
        rules={CLEARANCE_RULES}
        fieldSuffix="Repl"
      />
      <SizeRulesFields
        {...fieldProps}
        title={t('sizeRules.thresholds')}
        rules={THRESHOLD_RULES}
      />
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
