import {useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useProjectDeletion} from 'hooks/useProjectDeletion';
import {ProjectMenu} from './ProjectMenu';
import {CREATE_BUTTON_CLEARANCE, useStyles} from './styles';
import {SwipeableProjectCard} from './SwipeableProjectCard';
import {useGridLayout} from './useGridLayout';
import {useVisibleRange} from './useVisibleRange';
import {WarningCountsProvider} from './WarningCountsProvider';

// In screen heights. Searching happens at the top, where fewer cards are faster.
const WINDOW_SIZE_AT_TOP = 2;
const WINDOW_SIZE_SCROLLED = 5;

// Keyed by index, so that a search updates the mounted cards. Mounting new ones,
// each with its gesture handlers, is several times slower.
const getCardKey = (project, index) => String(index);

export function ProjectGrid({ref, projects, emptyState}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {columnCount, rowCount} = useGridLayout();
  const {startIndex, endIndex, handleViewableItemsChanged} = useVisibleRange(
    columnCount * rowCount,
  );
  const requestDeletion = useProjectDeletion();
  const [menuProject, setMenuProject] = useState(null);

  const renderCard = useCallback(
    ({item: project}) => (
      <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
        <SwipeableProjectCard
          {...project}
          onOpenMenu={setMenuProject}
          onDelete={requestDeletion}
        />
      </View>
    ),
    [columnCount, requestDeletion, styles],
  );

  return (
    <WarningCountsProvider projects={projects.slice(startIndex, endIndex)}>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        ref={ref}
        data={projects}
        numColumns={columnCount}
        keyExtractor={getCardKey}
        renderItem={renderCard}
        ListEmptyComponent={emptyState}
        initialNumToRender={rowCount}
        maxToRenderPerBatch={rowCount}
        windowSize={startIndex > 0 ? WINDOW_SIZE_SCROLLED : WINDOW_SIZE_AT_TOP}
        onViewableItemsChanged={handleViewableItemsChanged}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.grid,
          {paddingBottom: bottom + CREATE_BUTTON_CLEARANCE},
        ]}
      />
      <ProjectMenu
        project={menuProject}
        onDelete={requestDeletion}
        onClose={() => setMenuProject(null)}
      />
    </WarningCountsProvider>
  );
}
