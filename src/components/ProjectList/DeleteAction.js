import {Icon} from 'common/Icon/Icon';
import {Label} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** Lies behind the right edge of a swiped card. */
export function DeleteAction({onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.deleteButton}>
      <Icon name="trash" size={22} color="textOnFill" />
      <Label color="textOnFill" numberOfLines={1}>
        {t('common.delete')}
      </Label>
    </Touchable>
  );
}
