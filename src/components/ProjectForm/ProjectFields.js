import {memo, useRef} from 'react';
import {useFormState} from 'react-hook-form';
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
import {useProjectSave} from './useProjectSave';
import {useSizeRuleInput} from './useSizeRuleInput';

/** `project` is null for a new one. */
export const ProjectFields = memo(function ProjectFields({form, project}) {
  const {t} = useTranslation();
  const {control} = form;
  const {defaultValues, isSubmitting} = useFormState({control});
  const sizeRuleInput = useSizeRuleInput(form);
  const {controller} = sizeRuleInput;
  const {save, saveError} = useProjectSave({form, project, controller});
  const scrollViewRef = useRef(null);
  const isClosed = project !== null && isReadOnly(project);
  const willSizesChange =
    project !== null &&
    CLEARANCE_RULES.some(
      rule => sizeRuleInput.values[rule] !== defaultValues[rule],
    );

  return (
    <>
      <ReadingScrollView
        ref={scrollViewRef}
        controller={controller}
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
        controller={controller}
        error={saveError}
        willSizesChange={willSizesChange}
        isSaving={isSubmitting}
        isDisabled={isClosed}
        onSave={save}
      />
    </>
  );
});
