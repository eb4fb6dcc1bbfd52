import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {OperationPicker} from 'common/OperationPicker/OperationPicker';
import {useTranslation} from 'hooks/useTranslation';
import {OpeningSetCard} from './OpeningSetCard';
import {OpeningTextField} from './OpeningTextField';
import {useStyles} from './styles';

/** What completes the order: the set, the operation and the notes. */
export function OrderSection({control, actions, exits, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [type, operation, hingeSide, direction] = useWatch({
    control,
    name: ['type', 'operation', 'hingeSide', 'direction'],
  });
  return (
    <View style={styles.section}>
      <OpeningSetCard onPress={exits.editSet} isReadOnly={isReadOnly} />
      {type !== 'other' && (
        <OperationPicker
          value={{operation, hingeSide, direction}}
          onChange={values => {
            actions.changeValues(values);
          }}
          canBeFixed={type === 'window'}
          isReadOnly={isReadOnly}
        />
      )}
      <OpeningTextField
        control={control}
        actions={actions}
        name="notes"
        multiline
        placeholder={isReadOnly ? undefined : t('opening.notesPlaceholder')}
        isReadOnly={isReadOnly}
      />
      {!isReadOnly && (
        <ListGroup>
          <ListRow
            icon="copy"
            title={t('opening.duplicate')}
            trailing={null}
            onPress={exits.duplicate}
          />
          <ListRow
            icon="trash"
            title={t('opening.delete')}
            trailing={null}
            isDestructive
            onPress={exits.confirmDeletion}
          />
        </ListGroup>
      )}
    </View>
  );
}
