import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {IconButton} from 'common/IconButton/IconButton';
import {FormTextField} from 'common/TextField/FormTextField';
import {getLaserOrder} from 'domain/readingFields';
import {dimensionLineSchema} from 'domain/schemas';
import {useTranslation} from 'hooks/useTranslation';
import {ReadingOption} from './ReadingOption';
import {useStyles} from './styles';

const resolver = zodResolver(dimensionLineSchema.pick({text: true}));

/** Chooses `{field, text}` for `line`. Closed while `line` is undefined. */
export function LabelSheet({line, opening, formatLength, onChange, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {control, getValues, handleSubmit, reset} = useForm({
    resolver,
    mode: 'onChange',
  });
  const isVisible = Boolean(line);
  const storedText = line?.text ?? '';

  useEffect(() => {
    if (isVisible) {
      reset({text: storedText});
    }
  }, [isVisible, storedText, reset]);

  const submitText = handleSubmit(({text}) =>
    onChange({field: text ? null : line.field, text}),
  );
  // Closing the sheet keeps typed text, as leaving a field does elsewhere.
  const closeSheet = () =>
    getValues('text') === storedText ? onClose() : submitText();

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('dimensionLines.labelTitle')}
      subtitle={t('dimensionLines.labelHint')}
      onClose={closeSheet}
      footer={
        <FormTextField
          control={control}
          name="text"
          label={t('dimensionLines.text')}
          placeholder={t('dimensionLines.textPlaceholder')}
          returnKeyType="done"
          onSubmitEditing={() => submitText()}
          trailing={
            <IconButton
              icon="check"
              color="accentText"
              label={t('dimensionLines.useText')}
              onPress={() => submitText()}
            />
          }
        />
      }>
      <View
        role="radiogroup"
        aria-label={t('dimensionLines.readings')}
        style={styles.readings}>
        {getLaserOrder(opening.type).map(field => (
          <ReadingOption
            key={field}
            name={t(`fields.${field}`)}
            length={
              opening[field] === null ? null : formatLength(opening[field])
            }
            isSelected={field === line?.field}
            onPress={() => onChange({field, text: null})}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
