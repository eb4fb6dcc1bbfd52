import {useRef} from 'react';
import {FormTextField} from 'common/TextField/FormTextField';
import {useTranslation} from 'hooks/useTranslation';

export function IdentityFields({form, isNew, isReadOnly}) {
  const {t} = useTranslation();
  // Not form.setFocus, which defers the focus past the next keystrokes.
  const clientRef = useRef(null);
  const siteRef = useRef(null);
  const sharedProps = {
    control: form.control,
    isReadOnly,
    autoCapitalize: 'words',
    autoCorrect: false,
  };
  const getNextFieldProps = nextRef => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextRef.current.focus(),
  });
  return (
    <>
      <FormTextField
        {...sharedProps}
        {...getNextFieldProps(clientRef)}
        name="name"
        label={t('projectForm.name')}
        autoFocus={isNew}
      />
      <FormTextField
        {...sharedProps}
        {...getNextFieldProps(siteRef)}
        ref={clientRef}
        name="client"
        label={t('projectForm.client')}
      />
      <FormTextField
        {...sharedProps}
        ref={siteRef}
        name="site"
        label={t('projectForm.site')}
        enterKeyHint="done"
      />
    </>
  );
}
