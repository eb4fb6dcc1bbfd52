import {Pressable} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {IconButton} from 'common/IconButton/IconButton';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** The menu button and the drag handle of the opening `label`. */
export function RowControls({label, onOpenMenu, onDragStart}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <IconButton
        icon="ellipsis"
        size={20}
        color="textMuted"
        label={t('openingRow.actions')}
        accessibilityHint={label}
        onPress={onOpenMenu}
      />
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        onPressIn={onDragStart}
        style={styles.dragHandle}>
        <Icon name="grip-vertical" color="textMuted" />
      </Pressable>
    </>
  );
}
