import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {AppMark} from 'common/AppMark/AppMark';
import {Footnote, Heading, Label} from 'common/Text/Text';
import {lightTheme} from 'theme/themes';
import {ThemeContext} from 'theme/useTheme';
import {useStyles} from './styles';

/** The top of the report's first page, which is white in both themes. */
export function ReportPreview({control, logoUri}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {companyName, surveyorName, contactDetails} = useWatch({control});
  return (
    <View style={styles.section}>
      <Label role="heading">{t('companyProfile.preview')}</Label>
      <ThemeContext value={lightTheme}>
        <View testID="report-preview" style={styles.paper}>
          <View style={styles.reportHeading}>
            <View style={styles.fill}>
              <Footnote color="accentText">
                {t('companyProfile.previewKicker')}
              </Footnote>
              <Heading>{t('companyProfile.previewProject')}</Heading>
            </View>
            {logoUri ? (
              <Image
                aria-hidden
                source={{uri: logoUri}}
                resizeMode="contain"
                style={styles.reportLogo}
              />
            ) : (
              <AppMark size={36} />
            )}
          </View>
          {Boolean(companyName) && <Label color="text">{companyName}</Label>}
          {Boolean(surveyorName) && <Footnote>{surveyorName}</Footnote>}
          {Boolean(contactDetails) && <Footnote>{contactDetails}</Footnote>}
        </View>
      </ThemeContext>
    </View>
  );
}
