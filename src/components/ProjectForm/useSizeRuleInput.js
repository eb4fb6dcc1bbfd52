import {useReadingController} from 'common/ReadingInput/useReadingController';
import {CLEARANCE_RULES} from 'common/SizeRulesFields/ruleGroups';
import {SIZE_RULE_FIELDS, getSizeRules} from 'domain/sizeRules';
import {useFieldValues} from 'hooks/useFieldValues';
import {useSettings} from 'hooks/useSettings';
import {useTranslation} from 'hooks/useTranslation';

/** Connects the form's clearances and thresholds to the keypad and the meter. */
export function useSizeRuleInput(form) {
  const {t} = useTranslation();
  const settings = useSettings();
  const values = useFieldValues(form.control, SIZE_RULE_FIELDS);

  function getLabel(rule) {
    return CLEARANCE_RULES.includes(rule)
      ? t(`sizes.${rule}`)
      : t(`sizeRules.${rule}`);
  }

  function setRule(rule, valueMm) {
    form.setValue(rule, valueMm, {shouldDirty: true});
  }

  const controller = useReadingController({
    fields: SIZE_RULE_FIELDS,
    getKind: () => 'sizeRule',
    getValue: form.getValues,
    getLabel,
    onCommit: setRule,
  });

  /** Replaces `rules` with their values in Settings for the form's context. */
  function loadDefaults(rules) {
    controller.hideKeypad();
    controller.clearHistory();
    const defaults = getSizeRules(settings, form.getValues('context'));
    rules.forEach(rule => setRule(rule, defaults[rule]));
  }

  return {controller, values, getLabel, loadDefaults};
}
