import {View} from 'react-native';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {ToggleRow} from 'common/List/ToggleRow';
import {FormTextField} from 'common/TextField/FormTextField';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** Everything but the elements. `children` follow the name. */
export function SetDetails({
  ref,
  control,
  isReadOnly,
  isLaserMode,
  onLaserModeChange,
  onDelete,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.details}>
      <FormTextField
        control={control}
        name="name"
        label={t('setEditor.name')}
        isReadOnly={isReadOnly}
        returnKeyType="done"
      />
      {children}
      <ListGroup>
        <ListRow
          icon="columns-2"
          title={t('setEditor.layout')}
          value={t('setEditor.horizontal')}
        />
        {!isReadOnly && (
          <ToggleRow
            icon="crosshair"
            title={t('opening.laserMode')}
            value={isLaserMode}
            onChange={onLaserModeChange}
          />
        )}
      </ListGroup>
      {!isReadOnly && onDelete && (
        <ListGroup>
          <ListRow
            isDestructive
            icon="trash"
            title={t('setEditor.deleteSet')}
            trailing={null}
            onPress={onDelete}
          />
        </ListGroup>
      )}
    </View>
  );
}
