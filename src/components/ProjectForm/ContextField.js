import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Label} from 'common/Text/Text';
import {CONTEXTS} from 'domain/enums';
import {getSizeRules} from 'domain/sizeRules';
import {useSettings} from 'hooks/useSettings';
import {CLEARANCE_FIELDS, useClearances} from './clearances';
import {ContextCard} from './ContextCard';
import {useStyles} from './styles';

/** The selected card shows the form's clearances, and the other one its defaults. */
export function ContextField({form, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const settings = useSettings();
  const {field} = useController({control: form.control, name: 'context'});
  const clearances = useClearances(form.control);

  function selectContext(context) {
    if (context === field.value) {
      return;
    }
    field.onChange(context);
    const defaults = getSizeRules(settings, context);
    for (const name of CLEARANCE_FIELDS) {
      form.setValue(name, defaults[name], {shouldDirty: true});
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
                ? clearances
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
