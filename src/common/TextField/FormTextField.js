import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'hooks/useTranslation';
import {describeValidation} from 'localization/describeValidation';
import {TextField} from './TextField';

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField({
  control,
  name,
  onChangeText,
  onBlur,
  ref,
  ...textFieldProps
}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);
  // Lets the form focus this input when it is invalid.
  useImperativeHandle(field.ref, () => inputRef.current);

  return (
    <TextField
      {...textFieldProps}
      ref={inputRef}
      value={field.value ?? ''}
      error={
        fieldState.error && describeValidation(t, fieldState.error.message)
      }
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
