import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {CLEARANCE_RULES} from 'common/SizeRulesFields/ruleGroups';
import {Label} from 'common/Text/Text';
import {CONTEXTS} from 'domain/enums';
import {getSizeRules} from 'domain/sizeRules';
import {useSettings} from 'hooks/useSettings';
import {useTranslation} from 'hooks/useTranslation';
import {ContextCard} from './ContextCard';
import {useStyles} from './styles';

/** The selected card shows the form's clearances, and the other one its defaults. */
export function ContextField({control, sizeRuleInput, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const settings = useSettings();
  const {field} = useController({control, name: 'context'});

  function selectContext(context) {
    if (context !== field.value) {
      field.onChange(context);
      sizeRuleInput.loadDefaults(CLEARANCE_RULES);
    }
  }

  return (
    <View style={styles.field}>
      <Label aria-hidden>{t('projectForm.context')}</Label>
      <View
        role="radiogroup"
        aria-label={t('projectForm.context')}
        style={styles.contextCards}>
        {CONTEXTS.map(context => (
          <ContextCard
            key={context}
            context={context}
            clearances={
              context === field.value
                ? sizeRuleInput.values
                : getSizeRules(settings, context)
            }
            isSelected={context === field.value}
            isDisabled={isReadOnly}
            onPress={() => selectContext(context)}
          />
        ))}
      </View>
    </View>
  );
}
