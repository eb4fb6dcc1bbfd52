import {useState} from 'react';
import {Card} from 'common/Card/Card';
import {TextField} from 'common/TextField/TextField';
import {parseReading} from 'domain/parseReading';
import {useServices} from 'hooks/useServices';
import {useTranslation} from 'hooks/useTranslation';
import {ReadingTestResult} from './ReadingTestResult';
import {useStyles} from './styles';

/** Parses text exactly as a reading field does, and stores nothing. */
export function ReadingTest() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {haptics} = useServices();
  const [pendingText, setPendingText] = useState('');
  const [submission, setSubmission] = useState(null);

  // The event has the whole text even when state lags behind a burst of keys.
  function handleSubmit({nativeEvent: {text}}) {
    // A meter that sends CR and LF submits a second time, with no text.
    if (text === '') {
      return;
    }
    const reading = parseReading(text);
    setPendingText('');
    setSubmission({text, reading});
    if (reading.error) {
      haptics.vibrateFailure();
    } else {
      haptics.vibrateSuccess();
    }
  }

  return (
    <Card style={styles.card}>
      <TextField
        icon="crosshair"
        label={t('laserHelp.test.label')}
        placeholder={t('laserHelp.test.placeholder')}
        hint={
          pendingText
            ? t('laserHelp.test.waitingForEnter')
            : t('laserHelp.test.hint')
        }
        value={pendingText}
        onChangeText={setPendingText}
        onSubmitEditing={handleSubmit}
        submitBehavior="submit"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {submission && <ReadingTestResult {...submission} />}
    </Card>
  );
}
