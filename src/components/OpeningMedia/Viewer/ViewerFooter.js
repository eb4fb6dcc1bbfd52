import {useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Body} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {DeletePanel} from './DeletePanel';
import {useStyles} from './styles';
import {ViewerAction} from './ViewerAction';
import {ViewerContext} from './ViewerContext';

export function ViewerFooter({imageIndex}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const viewer = useContext(ViewerContext);
  const {panel, isReadOnly} = viewer;
  const photo = viewer.getPhoto(imageIndex);

  if (panel) {
    return (
      panel.name === 'delete' && (
        <View style={{paddingBottom: bottom}}>
          <DeletePanel />
        </View>
      )
    );
  }
  return (
    <View style={[styles.footer, {paddingBottom: bottom}]}>
      {Boolean(photo.caption) && (
        <Body style={styles.caption}>{photo.caption}</Body>
      )}
      <View style={styles.actions}>
        {!isReadOnly && (
          <ViewerAction
            icon="type"
            label={t('photos.caption')}
            onPress={() => viewer.editCaption(photo)}
          />
        )}
        {(!isReadOnly || photo.dimensionLines.length > 0) && (
          <ViewerAction
            icon="pencil-ruler"
            label={t('dimensionLines.title')}
            onPress={() => viewer.openDimensionLines(photo)}
          />
        )}
        {!isReadOnly && (
          <ViewerAction
            icon="trash"
            label={t('common.delete')}
            aria-label={t('photos.delete')}
            onPress={() => viewer.requestDeletion(photo)}
          />
        )}
      </View>
    </View>
  );
}
