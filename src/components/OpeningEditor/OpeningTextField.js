import {FormTextField} from 'common/TextField/FormTextField';
import {useTranslation} from 'hooks/useTranslation';

/** A text field of the opening that stores each change. */
export function OpeningTextField({name, actions, onChangeText, ...fieldProps}) {
  const {t} = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      name={name}
      label={t(`opening.${name}`)}
      onFocus={() => actions.setFocusedTextField(name)}
      onBlur={() => actions.setFocusedTextField(null)}
      onChangeText={text => {
        actions.saveValue(name, text);
        onChangeText?.(text);
      }}
    />
  );
}
