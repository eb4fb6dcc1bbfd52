import {StackActions} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useHasPendingText} from 'common/ReadingInput/useReadingController';
import {
  ALL_STATUSES,
  useStatusFilter,
} from 'components/ProjectList/useStatusFilter';
import {useDiscardGuard} from 'hooks/useDiscardGuard';
import {useStore} from 'hooks/useStore';
import {ROUTES} from 'navigation/routes';
import {createProject, updateProject} from 'store/projects/commands';

/** `project` is null for a new one. `saveError` is the last failed write, or null. */
export function useProjectSave({form, project, controller}) {
  const store = useStore();
  const [statusFilter, setStatusFilter] = useStatusFilter();
  const [saveError, setSaveError] = useState(null);
  const hasPendingText = useHasPendingText(controller);
  const {isDirty, defaultValues} = useFormState({control: form.control});
  const leaveScreen = useDiscardGuard(isDirty || hasPendingText);

  async function saveNewProject(values) {
    const projectId = await createProject(store, values);
    // The list must not hide the project that was just created.
    if (statusFilter !== 'draft') {
      setStatusFilter(ALL_STATUSES);
    }
    leaveScreen(StackActions.replace(ROUTES.ProjectDetail, {projectId}));
  }

  async function saveChanges(values) {
    // Untouched fields are left out, so a value that synced meanwhile survives.
    const changes = Object.entries(values).filter(
      ([field, value]) => (value ?? '') !== defaultValues[field],
    );
    await updateProject(store, project.id, Object.fromEntries(changes));
    leaveScreen();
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

  return {save, saveError};
}
