import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {isReadOnly} from 'domain/statusTransitions';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {NoOpenings} from './NoOpenings';
import {OpeningMenu} from './OpeningMenu';
import {OpeningRow} from './OpeningRow';
import {useStyles} from './styles';
import {useOpeningOrder} from './useOpeningOrder';
import {useRenderWindow} from './useRenderWindow';

// Above the distance at which scrolling and the iOS back swipe begin, so that
// the list's pan gesture does not take their touches.
const DRAG_ACTIVATION_DISTANCE = 20;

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
  const {openings, moveOpening} = useOpeningOrder(project.id, storedOpenings);
  const [menuOpeningId, setMenuOpeningId] = useState(null);
  const isEditable = !isReadOnly(project);
  const {isFooterNeeded, renderWindowProps} = useRenderWindow(
    openings.length,
    isScrolled,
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
        {...renderWindowProps}
        data={openings}
        keyExtractor={getOpeningId}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoOpenings isEditable={isEditable} />}
        ListFooterComponent={isFooterNeeded ? footer : null}
        onDragEnd={({from, to}) => moveOpening(from, to)}
        onScrollOffsetChange={onScroll}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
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
