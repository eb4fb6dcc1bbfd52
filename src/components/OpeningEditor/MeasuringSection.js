import {View, useWindowDimensions} from 'react-native';
import {ConflictNotice} from './ConflictNotice';
import {GuideCard} from './GuideCard';
import {ReadingGrid} from './ReadingGrid';
import {ReadingNotices} from './ReadingNotices';
import {useStyles} from './styles';

// From this window width, the guide fits beside the grid and the side panel.
const WIDE_WINDOW_WIDTH = 1120;

export function MeasuringSection({
  openingId,
  controller,
  actions,
  isReadOnly,
  isLaserMode,
  onLaserModeChange,
}) {
  const styles = useStyles();
  const isWide =
    useWindowDimensions().width >= WIDE_WINDOW_WIDTH && !isReadOnly;
  return (
    <>
      <ConflictNotice openingId={openingId} actions={actions} />
      <View style={[styles.measuring, isWide && styles.wideMeasuring]}>
        {!isReadOnly && (
          <GuideCard
            isWide={isWide}
            isLaserMode={isLaserMode}
            onLaserModeChange={onLaserModeChange}
          />
        )}
        <ReadingGrid
          controller={controller}
          isReadOnly={isReadOnly}
          style={isWide && styles.wideGrid}
        />
      </View>
      <ReadingNotices actions={actions} isReadOnly={isReadOnly} />
    </>
  );
}
