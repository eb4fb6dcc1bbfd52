import {useRef} from 'react';
import {BottomBar} from 'common/BottomBar/BottomBar';
import {Button} from 'common/Button/Button';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {Header} from 'common/Header/Header';
import {Notice} from 'common/Notice/Notice';
import {Screen} from 'common/Screen/Screen';
import {FormTextField} from 'common/TextField/FormTextField';
import {useTranslation} from 'hooks/useTranslation';
import {describeError} from 'localization/describeError';
import {LogoField} from './LogoField';
import {ReportPreview} from './ReportPreview';
import {useStyles} from './styles';
import {useCompanyForm} from './useCompanyForm';

export function CompanyProfile() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {control, logo, saveError, submitForm} = useCompanyForm();
  const surveyorRef = useRef(null);
  const contactRef = useRef(null);

  return (
    <Screen>
      <Header
        title={t('companyProfile.title')}
        subtitle={t('companyProfile.subtitle')}
      />
      <FormScrollView>
        <FormTextField
          control={control}
          name="companyName"
          label={t('companyProfile.companyName')}
          autoCapitalize="words"
          textContentType="organizationName"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => surveyorRef.current.focus()}
        />
        <FormTextField
          ref={surveyorRef}
          control={control}
          name="surveyorName"
          label={t('companyProfile.surveyorName')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => contactRef.current.focus()}
        />
        <FormTextField
          ref={contactRef}
          multiline
          control={control}
          name="contactDetails"
          label={t('companyProfile.contactDetails')}
          placeholder={t('companyProfile.contactPlaceholder')}
          autoCorrect={false}
        />
        <LogoField logo={logo} />
        <ReportPreview control={control} logoUri={logo.uri} />
      </FormScrollView>
      <BottomBar style={styles.bar}>
        {saveError && (
          <Notice
            tone="error"
            title={t('companyProfile.notSaved')}
            detail={describeError(t, saveError)}
          />
        )}
        <Button
          label={t(saveError ? 'common.retry' : 'common.save')}
          isDisabled={logo.isPicking}
          onPress={submitForm}
        />
      </BottomBar>
    </Screen>
  );
}
