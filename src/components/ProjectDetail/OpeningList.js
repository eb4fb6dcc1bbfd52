import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {isReadOnly} from 'domain/statusTransitions';
import {NoOpenings} from './NoOpenings';
import {OpeningMenu} from './OpeningMenu';
import {OpeningRow} from './OpeningRow';
import {useStyles} from './styles';
import {useOpeningOrder} from './useOpeningOrder';

const TYPICAL_ROW_HEIGHT = 98;
const TYPICAL_HEIGHT_WITHOUT_ROWS = 380;
// Without it the list claims every touch, including the iOS back swipe.
const DRAG_ACTIVATION_DISTANCE = 8;

const getOpeningId = opening => opening.id;

export function OpeningList({
  project,
  openings: storedOpenings,
  header,
  footer,
  onScroll,
}) {
  const styles = useStyles();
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
        units={project.units}
        isEditable={isEditable}
        isDragged={isActive}
        getIndex={getIndex}
        onDragStart={drag}
        onMove={moveRow}
        onOpenMenu={setMenuOpeningId}
      />
    ),
    [isEditable, moveRow, project.units],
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
        initialNumToRender={visibleRowCount}
        maxToRenderPerBatch={visibleRowCount}
        windowSize={3}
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
