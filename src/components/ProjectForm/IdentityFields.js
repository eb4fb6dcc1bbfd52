import {useTranslation} from 'react-i18next';
import {FormTextField} from 'common/TextField/FormTextField';

export function IdentityFields({form, isNew, isReadOnly}) {
  const {t} = useTranslation();
  const sharedProps = {
    control: form.control,
    isReadOnly,
    autoCapitalize: 'words',
    autoCorrect: false,
  };
  const getNextFieldProps = nextField => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  });
  return (
    <>
      <FormTextField
        {...sharedProps}
        {...getNextFieldProps('client')}
        name="name"
        label={t('projectForm.name')}
        autoFocus={isNew}
      />
      <FormTextField
        {...sharedProps}
        {...getNextFieldProps('site')}
        name="client"
        label={t('projectForm.client')}
      />
      <FormTextField
        {...sharedProps}
        name="site"
        label={t('projectForm.site')}
        enterKeyHint="done"
      />
    </>
  );
}
