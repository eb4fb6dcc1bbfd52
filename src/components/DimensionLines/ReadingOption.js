import {useTranslation} from 'react-i18next';
import {Card} from 'common/Card/Card';
import {BodyStrong, Footnote} from 'common/Text/Text';
import {useStyles} from './styles';

/** `length` is the formatted reading, or null if it is not entered yet. */
export function ReadingOption({name, length, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${length ?? t('dimensionLines.notMeasured')}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.reading}>
      <Footnote color={isSelected ? 'accentText' : 'textMuted'}>
        {name}
      </Footnote>
      <BodyStrong color={length ? 'text' : 'textMuted'}>
        {length ?? '—'}
      </BodyStrong>
    </Card>
  );
}
