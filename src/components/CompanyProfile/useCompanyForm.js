import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {showToast} from 'common/Toast/showToast';
import {companyProfileSchema} from 'domain/schemas';
import {useDiscardGuard} from 'hooks/useDiscardGuard';
import {useSettings} from 'hooks/useSettings';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {saveCompanyProfile} from 'store/settings/companyProfile';
import {useLogoDraft} from './useLogoDraft';

const resolver = zodResolver(companyProfileSchema);

export function useCompanyForm() {
  const {t} = useTranslation();
  const store = useStore();
  const settings = useSettings();
  const logo = useLogoDraft(settings.logoPath);
  const [saveError, setSaveError] = useState(null);
  const {control, formState, handleSubmit} = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: {
      companyName: settings.companyName ?? '',
      surveyorName: settings.surveyorName ?? '',
      contactDetails: settings.contactDetails ?? '',
    },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty || logo.isDirty);

  async function saveProfile(values) {
    setSaveError(null);
    try {
      await saveCompanyProfile(store, {...values, ...logo.values});
    } catch (error) {
      setSaveError(error);
      return;
    }
    showToast(t('companyProfile.saved'));
    leaveScreen();
  }

  return {
    control,
    logo,
    saveError,
    submitForm: () => handleSubmit(saveProfile)(),
  };
}
