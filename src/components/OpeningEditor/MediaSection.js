import {useCallback} from 'react';
import {View} from 'react-native';
import {AttachmentList} from 'components/OpeningMedia/AttachmentList';
import {PhotoStrip} from 'components/OpeningMedia/PhotoStrip';
import {useStyles} from './styles';

export function MediaSection({
  ref,
  openingId,
  units,
  controller,
  actions,
  isReadOnly,
}) {
  const styles = useStyles();
  // Android may end the process while the camera is open, so store first.
  const ensureOpeningStored = useCallback(() => {
    controller.commitPending();
    return actions.ensureStored();
  }, [controller, actions]);

  const mediaProps = {openingId, isReadOnly, ensureOpeningStored};
  return (
    <View ref={ref} collapsable={false} style={styles.media}>
      <View style={styles.mediaColumn}>
        <PhotoStrip {...mediaProps} units={units} />
      </View>
      <View style={styles.mediaColumn}>
        <AttachmentList {...mediaProps} />
      </View>
    </View>
  );
}
