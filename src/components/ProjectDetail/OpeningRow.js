import {useNavigation} from '@react-navigation/native';
import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';
import {AfterFirstFrame} from 'common/FirstFrame/FirstFrame';
import {Touchable} from 'common/Touchable/Touchable';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {OpeningSummary} from './OpeningSummary';
import {RowControls} from './RowControls';
import {useStyles} from './styles';

const MOVE_OFFSETS = {moveUp: -1, moveDown: 1};

// Each query returns new objects, although a reorder changes none of them.
function arePropsEqual(previous, next) {
  return Object.keys(next).every(name =>
    name === 'opening'
      ? dequal(previous.opening, next.opening)
      : previous[name] === next[name],
  );
}

export const OpeningRow = memo(function OpeningRow({
  opening,
  lengthFormat,
  isEditable,
  isDragged,
  getIndex,
  onDragStart,
  onMove,
  onOpenMenu,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function openEditor() {
    navigation.navigate(ROUTES.OpeningEditor, {
      projectId: opening.projectId,
      openingId: opening.id,
    });
  }

  const reorderProps = isEditable && {
    accessibilityActions: Object.keys(MOVE_OFFSETS).map(name => ({
      name,
      label: t(`openingRow.${name}`),
    })),
    onAccessibilityAction: ({nativeEvent: {actionName}}) =>
      onMove(getIndex(), getIndex() + MOVE_OFFSETS[actionName]),
  };

  return (
    <View style={[styles.row, isDragged && styles.draggedRow]}>
      <Touchable
        testID="opening-row"
        {...reorderProps}
        onPress={openEditor}
        style={[styles.rowButton, !isEditable && styles.readOnlyRowButton]}>
        <OpeningSummary opening={opening} lengthFormat={lengthFormat} />
      </Touchable>
      {isEditable && (
        <View style={styles.rowControls}>
          <AfterFirstFrame>
            <RowControls
              label={opening.label}
              onOpenMenu={() => onOpenMenu(opening.id)}
              onDragStart={onDragStart}
            />
          </AfterFirstFrame>
        </View>
      )}
    </View>
  );
}, arePropsEqual);
