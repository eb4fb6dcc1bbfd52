import {useWindowDimensions} from 'react-native';
import {Card} from 'common/Card/Card';
import {BodyStrong, Footnote} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

// Fits "10000 mm" on one line.
const MIN_WIDTH = 96;

/** `length` is the formatted reading, or null if it is not entered yet. */
export function ReadingOption({name, length, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${length ?? t('dimensionLines.notMeasured')}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.reading, {minWidth: MIN_WIDTH * fontScale}]}>
      <Footnote color={isSelected ? 'accentText' : 'textMuted'}>
        {name}
      </Footnote>
      <BodyStrong color={length ? 'text' : 'textMuted'}>
        {length ?? '—'}
      </BodyStrong>
    </Card>
  );
}
