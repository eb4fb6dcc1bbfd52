import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {AppMark} from 'common/AppMark/AppMark';
import {Footnote, Heading, Label} from 'common/Text/Text';
import {useServices} from 'hooks/useServices';
import {useTranslation} from 'hooks/useTranslation';
import {formatDate} from 'localization/formatDate';
import {lightTheme} from 'theme/themes';
import {ThemeContext} from 'theme/useTheme';
import {ReportLogo} from './ReportLogo';
import {useStyles} from './styles';

/** The heading of exports/pdf/renderHeader, which is on white in both themes. */
export function ReportPreview({control, logoUri}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const {clock} = useServices();
  const {companyName, surveyorName, contactDetails} = useWatch({control});
  const hasCompany = Boolean(logoUri || companyName || contactDetails);
  const facts = [
    [t('report.surveyor'), surveyorName],
    [t('report.date'), formatDate(clock.getTime(), i18n.language)],
  ].filter(([, value]) => value);

  return (
    <View style={styles.section}>
      <Label role="heading">{t('companyProfile.preview')}</Label>
      <ThemeContext value={lightTheme}>
        <View testID="report-preview" style={styles.paper}>
          <View style={styles.reportHeading}>
            <View style={styles.fill}>
              <Footnote color="accentText">{t('report.title')}</Footnote>
              <Heading>{t('companyProfile.previewProject')}</Heading>
            </View>
            <View style={styles.company}>
              {!hasCompany && <AppMark size={38} />}
              {logoUri && (
                <ReportLogo uri={logoUri} style={styles.reportLogo} />
              )}
              {Boolean(companyName) && (
                <Label color="text" style={styles.companyText}>
                  {companyName}
                </Label>
              )}
              {Boolean(contactDetails) && (
                <Footnote style={styles.companyText}>{contactDetails}</Footnote>
              )}
            </View>
          </View>
          <View style={styles.facts}>
            {facts.map(([name, value]) => (
              <View key={name} style={styles.fill}>
                <Footnote>{name}</Footnote>
                <Label color="text">{value}</Label>
              </View>
            ))}
          </View>
        </View>
      </ThemeContext>
    </View>
  );
}
