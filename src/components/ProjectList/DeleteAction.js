import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Label} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/**
 * Keeps its width for the swipe to measure, but is empty until `isRevealed`,
 * so that screen readers and a pressed, translucent card do not expose it.
 */
export function DeleteAction({isRevealed, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.deleteSlot}>
      {isRevealed && (
        <Touchable onPress={onPress} style={styles.deleteButton}>
          <Icon name="trash" size={22} color="textOnFill" />
          <Label color="textOnFill" numberOfLines={1}>
            {t('common.delete')}
          </Label>
        </Touchable>
      )}
    </View>
  );
}
