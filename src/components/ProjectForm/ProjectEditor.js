import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {projectSchema} from 'domain/schemas';
import {SIZE_RULE_FIELDS, getSizeRules} from 'domain/sizeRules';
import {useSettings} from 'hooks/useSettings';
import {ProjectFields} from './ProjectFields';

const TEXT_FIELDS = ['name', 'client', 'site', 'notes'];
const FORM_FIELDS = [...TEXT_FIELDS, 'context', 'units', ...SIZE_RULE_FIELDS];

function getDefaultValues(project, settings) {
  const values = project ?? {
    context: 'new',
    units: 'mm',
    ...getSizeRules(settings, 'new'),
  };
  return Object.fromEntries(
    FORM_FIELDS.map(field => [field, values[field] ?? '']),
  );
}

/** `project` is null for a new one. useForm renders this twice, so it renders nothing else. */
export function ProjectEditor({project}) {
  const settings = useSettings();
  const form = useForm({
    resolver: zodResolver(projectSchema),
    mode: 'onChange',
    defaultValues: getDefaultValues(project, settings),
  });
  return <ProjectFields form={form} project={project} />;
}
