import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {READING_FIELDS} from 'domain/readingFields';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/**
 * The result bar's buttons. Before the first reading the main one returns to the
 * grid, which choosing the type or the room has scrolled out of view.
 */
export function ResultActions({opening, controller, onNextOpening}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasReadings = READING_FIELDS.some(field => opening[field] !== null);
  const nextOpeningProps = {
    icon: 'plus',
    label: t('opening.nextOpening'),
    onPress: onNextOpening,
  };

  if (hasReadings) {
    return (
      <Button isCompact {...nextOpeningProps} style={styles.resultActions} />
    );
  }
  return (
    <View style={[styles.fieldRow, styles.resultActions]}>
      <Button
        isCompact
        icon="crosshair"
        label={t('opening.measure')}
        onPress={() => controller.focusField(READING_FIELDS[0])}
        style={styles.fill}
      />
      <IconButton {...nextOpeningProps} color="textOnInverse" />
    </View>
  );
}
