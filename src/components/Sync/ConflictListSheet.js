import {useNavigation} from '@react-navigation/native';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';

export function ConflictListSheet({openings, isVisible, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function showOpening({id, projectId}) {
    onClose();
    navigation.navigate(ROUTES.OpeningEditor, {projectId, openingId: id});
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('sync.conflicts.listTitle')}>
      <ListGroup>
        {openings.map(opening => (
          <ListRow
            key={opening.id}
            title={[opening.label, opening.room].filter(Boolean).join(' · ')}
            detail={opening.projectName}
            onPress={() => showOpening(opening)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
