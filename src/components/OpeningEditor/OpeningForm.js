import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {openingSchema} from 'domain/schemas';
import {OpeningFields} from './OpeningFields';

/** One visit to one opening. useForm renders it twice, so it renders nothing else. */
export function OpeningForm({project, draft, onLoadOpening}) {
  const form = useForm({
    defaultValues: draft.opening,
    resolver: zodResolver(openingSchema),
    mode: 'onChange',
  });
  return (
    <OpeningFields
      form={form}
      project={project}
      draft={draft}
      onLoadOpening={onLoadOpening}
    />
  );
}
