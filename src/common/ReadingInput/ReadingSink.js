import {useTranslation} from 'react-i18next';
import {SINK_FIELD} from './createReadingController';
import {MeterTextInput} from './MeterTextInput';
import {useStyles} from './styles';

/**
 * Takes the focus after the last field. Without it, the space or Enter of a
 * further reading would press whichever button the system focuses.
 */
export function ReadingSink({controller}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <MeterTextInput
      controller={controller}
      field={SINK_FIELD}
      aria-label={t('readingInput.sink')}
      caretHidden
      style={styles.sink}
    />
  );
}
