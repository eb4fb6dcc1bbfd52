import {useTranslation} from 'react-i18next';
import {FormTextField} from 'common/TextField/FormTextField';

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
