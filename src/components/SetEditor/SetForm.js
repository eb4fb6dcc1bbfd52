import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'hooks/useTranslation';
import {createFormValues, setFormSchema} from './setDraft';
import {SetFields} from './SetFields';

/** One visit to one set. useForm renders it twice, so it renders nothing else. */
export function SetForm({project, openings, initialOpeningId}) {
  const {t} = useTranslation();
  // Read once, so that a later write or a sync never replaces what is being edited.
  const [storedSet] = useState(
    openings.find(({id}) => id === initialOpeningId)?.windowSet ?? null,
  );
  const [defaultValues] = useState(() =>
    createFormValues({
      t,
      openings,
      openingId: initialOpeningId,
      windowSet: storedSet,
    }),
  );
  const form = useForm({resolver: zodResolver(setFormSchema), defaultValues});
  return (
    <SetFields
      form={form}
      project={project}
      openings={openings}
      initialOpeningId={initialOpeningId}
      storedSet={storedSet}
    />
  );
}
