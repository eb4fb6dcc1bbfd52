import {useCallback, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useProjectDeletion} from 'hooks/useProjectDeletion';
import {ProjectMenu} from './ProjectMenu';
import {CREATE_BUTTON_CLEARANCE, useStyles} from './styles';
import {SwipeableProjectCard} from './SwipeableProjectCard';
import {useGridLayout} from './useGridLayout';
import {useWarningCounts} from './useWarningCounts';

// Keyed by index, so that a search updates the mounted cards. Mounting new ones,
// each with its gesture handlers, is several times slower.
const getCardKey = (project, index) => String(index);

export function ProjectGrid({ref, projects, emptyState}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {columnCount, rowCount} = useGridLayout();
  const {warningCounts, handleViewableItemsChanged} = useWarningCounts(
    projects,
    columnCount * rowCount,
  );
  const requestDeletion = useProjectDeletion();
  const [menuProject, setMenuProject] = useState(null);

  const renderCard = useCallback(
    ({item: project}) => (
      <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
        <SwipeableProjectCard
          {...project}
          warningCount={warningCounts?.get(project.id) ?? 0}
          onOpenMenu={setMenuProject}
          onDelete={requestDeletion}
        />
      </View>
    ),
    [columnCount, requestDeletion, styles, warningCounts],
  );

  return (
    <>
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
        windowSize={3}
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
    </>
  );
}
