import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Notice} from 'common/Notice/Notice';
import {CLEARANCE_FIELDS, useClearances} from './clearances';

export function ClearanceChangeNotice({control}) {
  const {t} = useTranslation();
  const {defaultValues} = useFormState({control});
  const clearances = useClearances(control);
  if (
    CLEARANCE_FIELDS.every(name => clearances[name] === defaultValues[name])
  ) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('projectForm.sizesWillChange.title')}
      detail={t('projectForm.sizesWillChange.detail')}
    />
  );
}
