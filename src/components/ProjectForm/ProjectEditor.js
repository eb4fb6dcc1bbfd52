import {useRef} from 'react';
import {ReadingScrollView} from 'common/ReadingInput/ReadingScrollView';
import {ReadOnlyNotice} from 'common/ReadOnlyNotice/ReadOnlyNotice';
import {CLEARANCE_RULES} from 'common/SizeRulesFields/ruleGroups';
import {FormTextField} from 'common/TextField/FormTextField';
import {isReadOnly} from 'domain/statusTransitions';
import {useTranslation} from 'hooks/useTranslation';
import {ContextField} from './ContextField';
import {IdentityFields} from './IdentityFields';
import {SAVE_BAR_CLEARANCE, SaveBar} from './SaveBar';
import {SizeRulesSection} from './SizeRulesSection';
import {UnitsField} from './UnitsField';
import {useProjectForm} from './useProjectForm';

/** `project` is null for a new one. */
export function ProjectEditor({project}) {
  const {t} = useTranslation();
  const {form, sizeRuleInput, save, saveError} = useProjectForm(project);
  const {control, formState} = form;
  const scrollViewRef = useRef(null);
  const isClosed = project !== null && isReadOnly(project);
  const willSizesChange =
    project !== null &&
    CLEARANCE_RULES.some(
      rule => sizeRuleInput.values[rule] !== formState.defaultValues[rule],
    );

  return (
    <>
      <ReadingScrollView
        ref={scrollViewRef}
        controller={sizeRuleInput.controller}
        bottomOffset={SAVE_BAR_CLEARANCE}>
        {isClosed && <ReadOnlyNotice projectId={project.id} />}
        <IdentityFields form={form} isNew={!project} isReadOnly={isClosed} />
        <ContextField
          control={control}
          sizeRuleInput={sizeRuleInput}
          isReadOnly={isClosed}
        />
        <UnitsField control={control} isReadOnly={isClosed} />
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={t('projectForm.notes')}
          placeholder={t('projectForm.notesPlaceholder')}
          isReadOnly={isClosed}
        />
        <SizeRulesSection
          onExpanded={view => scrollViewRef.current?.scrollToView(view)}
          control={control}
          sizeRuleInput={sizeRuleInput}
          isReadOnly={isClosed}
        />
      </ReadingScrollView>
      <SaveBar
        controller={sizeRuleInput.controller}
        error={saveError}
        willSizesChange={willSizesChange}
        isSaving={formState.isSubmitting}
        isDisabled={isClosed}
        onSave={save}
      />
    </>
  );
}
