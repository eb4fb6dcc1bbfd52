import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {isReadOnly} from 'domain/statusTransitions';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {NoOpenings} from './NoOpenings';
import {OpeningMenu} from './OpeningMenu';
import {OpeningRow} from './OpeningRow';
import {useStyles} from './styles';
import {useOpeningOrder} from './useOpeningOrder';

const TYPICAL_ROW_HEIGHT = 98;
const TYPICAL_HEIGHT_WITHOUT_ROWS = 380;
// Above the distance at which scrolling and the iOS back swipe begin, so that
// the list's pan gesture does not take their touches.
const DRAG_ACTIVATION_DISTANCE = 20;
// The order is stored when this spring settles. The library's default is
// overdamped, and with Reanimated 4 it takes over a second.
const DROP_SPRING = {mass: 0.2, stiffness: 250, damping: 14};

// In screen heights. The screen opens with little more than its visible rows.
const WINDOW_SIZE_AT_TOP = 1.5;
const WINDOW_SIZE_SCROLLED = 5;

const getOpeningId = opening => opening.id;

export function OpeningList({
  project,
  openings: storedOpenings,
  header,
  footer,
  isScrolled,
  onScroll,
}) {
  const styles = useStyles();
  const lengthFormat = useLengthFormat(project.units);
  const {height} = useWindowDimensions();
  const {openings, moveOpening} = useOpeningOrder(project.id, storedOpenings);
  const [menuOpeningId, setMenuOpeningId] = useState(null);
  const isEditable = !isReadOnly(project);
  const visibleRowCount = Math.max(
    1,
    Math.ceil((height - TYPICAL_HEIGHT_WITHOUT_ROWS) / TYPICAL_ROW_HEIGHT),
  );

  // A stable callback, so that a reorder does not render every row again.
  const moveOpeningRef = useRef(moveOpening);
  useLayoutEffect(() => {
    moveOpeningRef.current = moveOpening;
  });
  const moveRow = useCallback(
    (fromIndex, toIndex) => moveOpeningRef.current(fromIndex, toIndex),
    [],
  );

  const renderRow = useCallback(
    ({item, getIndex, drag, isActive}) => (
      <OpeningRow
        opening={item}
        lengthFormat={lengthFormat}
        isEditable={isEditable}
        isDragged={isActive}
        getIndex={getIndex}
        onDragStart={drag}
        onMove={moveRow}
        onOpenMenu={setMenuOpeningId}
      />
    ),
    [isEditable, lengthFormat, moveRow],
  );

  return (
    <>
      <DraggableFlatList
        data={openings}
        keyExtractor={getOpeningId}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoOpenings isEditable={isEditable} />}
        ListFooterComponent={footer}
        onDragEnd={({from, to}) => moveOpening(from, to)}
        onScrollOffsetChange={onScroll}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        animationConfig={DROP_SPRING}
        initialNumToRender={visibleRowCount}
        maxToRenderPerBatch={visibleRowCount}
        windowSize={isScrolled ? WINDOW_SIZE_SCROLLED : WINDOW_SIZE_AT_TOP}
        containerStyle={styles.growing}
        style={styles.growing}
        contentContainerStyle={styles.listContent}
      />
      <OpeningMenu
        openings={openings}
        openingId={isEditable ? menuOpeningId : null}
        onMove={moveOpening}
        onClose={() => setMenuOpeningId(null)}
      />
    </>
  );
}
