import {useTranslation} from 'react-i18next';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {Notice} from 'common/Notice/Notice';
import {FormTextField} from 'common/TextField/FormTextField';
import {isReadOnly} from 'domain/statusTransitions';
import {ClearanceChangeNotice} from './ClearanceChangeNotice';
import {ContextField} from './ContextField';
import {IdentityFields} from './IdentityFields';
import {SAVE_BAR_CLEARANCE, SaveBar} from './SaveBar';
import {UnitsField} from './UnitsField';
import {useProjectForm} from './useProjectForm';

/** `project` is null for a new one. */
export function ProjectEditor({project}) {
  const {t} = useTranslation();
  const {form, save, saveError} = useProjectForm(project);
  const isClosed = project !== null && isReadOnly(project);

  return (
    <>
      <FormScrollView bottomOffset={SAVE_BAR_CLEARANCE}>
        {isClosed && (
          <Notice
            tone="neutral"
            icon="lock"
            title={t('errors.projectClosed')}
          />
        )}
        <IdentityFields form={form} isNew={!project} isReadOnly={isClosed} />
        <ContextField form={form} isReadOnly={isClosed} />
        {project && <ClearanceChangeNotice control={form.control} />}
        <UnitsField control={form.control} isReadOnly={isClosed} />
        <FormTextField
          multiline
          control={form.control}
          name="notes"
          label={t('projectForm.notes')}
          placeholder={t('projectForm.notesPlaceholder')}
          isReadOnly={isClosed}
        />
      </FormScrollView>
      <SaveBar
        error={saveError}
        isSaving={form.formState.isSubmitting}
        isDisabled={isClosed}
        onSave={save}
      />
    </>
  );
}
