import {View} from 'react-native';
import {Notice} from 'common/Notice/Notice';
import {Footnote, ReadingText} from 'common/Text/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeTestReading} from './describeTestReading';
import {useStyles} from './styles';

export function ReadingTestResult({text, reading}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatLengthWithUnit} = useLengthFormat('mm');
  const value = reading.error ? null : formatLengthWithUnit(reading.valueMm);
  useAnnouncement(value);

  return (
    <>
      <View style={styles.results}>
        <View accessible style={styles.result}>
          <Footnote>{t('laserHelp.test.received')}</Footnote>
          <ReadingText numberOfLines={3}>{text}</ReadingText>
        </View>
        <View accessible style={styles.result}>
          <Footnote>{t('laserHelp.test.value')}</Footnote>
          <ReadingText>{value ?? '–'}</ReadingText>
        </View>
      </View>
      <Notice {...describeTestReading(t, text, reading)} />
    </>
  );
}
