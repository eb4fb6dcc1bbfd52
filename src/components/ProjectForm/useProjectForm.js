import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useReadingState} from 'common/ReadingInput/useReadingController';
import {
  ALL_STATUSES,
  useStatusFilter,
} from 'components/ProjectList/useStatusFilter';
import {projectSchema} from 'domain/schemas';
import {SIZE_RULE_FIELDS, getSizeRules} from 'domain/sizeRules';
import {useDiscardGuard} from 'hooks/useDiscardGuard';
import {useSettings} from 'hooks/useSettings';
import {useStore} from 'hooks/useStore';
import {ROUTES} from 'navigation/routes';
import {createProject, updateProject} from 'store/projects/commands';
import {useSizeRuleInput} from './useSizeRuleInput';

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

/** `project` is null for a new one. `saveError` is the last failed write, or null. */
export function useProjectForm(project) {
  const store = useStore();
  const settings = useSettings();
  const navigation = useNavigation();
  const [statusFilter, setStatusFilter] = useStatusFilter();
  const [saveError, setSaveError] = useState(null);
  const form = useForm({
    resolver: zodResolver(projectSchema),
    mode: 'onChange',
    defaultValues: getDefaultValues(project, settings),
  });
  const sizeRuleInput = useSizeRuleInput(form);
  const {controller} = sizeRuleInput;
  const hasPendingText = useReadingState(
    controller,
    () => controller.getPending() !== null,
  );
  const {isDirty, defaultValues} = form.formState;
  const allowLeave = useDiscardGuard(isDirty || hasPendingText);

  async function saveNewProject(values) {
    const projectId = await createProject(store, values);
    // The list must not hide the project that was just created.
    if (statusFilter !== 'draft') {
      setStatusFilter(ALL_STATUSES);
    }
    allowLeave();
    navigation.replace(ROUTES.ProjectDetail, {projectId});
  }

  async function saveChanges(values) {
    // Untouched fields are left out, so a value that synced meanwhile survives.
    const changes = Object.entries(values).filter(
      ([field, value]) => (value ?? '') !== defaultValues[field],
    );
    await updateProject(store, project.id, Object.fromEntries(changes));
    allowLeave();
    navigation.goBack();
  }

  async function saveValues(values) {
    setSaveError(null);
    try {
      await (project ? saveChanges(values) : saveNewProject(values));
    } catch (error) {
      setSaveError(error);
    }
  }

  async function save() {
    if (controller.commitPending()) {
      await form.handleSubmit(saveValues)();
    }
  }

  return {form, sizeRuleInput, save, saveError};
}
