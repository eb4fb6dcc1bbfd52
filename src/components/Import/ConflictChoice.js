import {useState} from 'react';
import {FlatList} from 'react-native';
import {Button} from 'common/Button/Button';
import {useTranslation} from 'hooks/useTranslation';
import {ConflictHeader} from './ConflictHeader';
import {ConflictRow} from './ConflictRow';
import {useStyles} from './styles';

const listIndexes = conflicts => conflicts.map(conflict => conflict.index);

/** `onContinue` receives the `index` of each conflict to import. */
export function ConflictChoice({conflicts, newCount, onContinue}) {
  const {t} = useTranslation();
  const styles = useStyles();
  // A restore adds no duplicate, so it is the default.
  const [acceptedIndexes, setAcceptedIndexes] = useState(() =>
    listIndexes(conflicts.filter(({idUsage}) => idUsage === 'deleted')),
  );

  function changeChoice(index, isAccepted) {
    const otherIndexes = acceptedIndexes.filter(other => other !== index);
    setAcceptedIndexes(isAccepted ? [...otherIndexes, index] : otherIndexes);
  }

  return (
    <>
      <FlatList
        data={conflicts}
        extraData={acceptedIndexes}
        keyExtractor={conflict => String(conflict.index)}
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          <ConflictHeader
            conflicts={conflicts}
            newCount={newCount}
            onSkipAll={() => setAcceptedIndexes([])}
            onImportAll={() => setAcceptedIndexes(listIndexes(conflicts))}
          />
        }
        renderItem={({item}) => (
          <ConflictRow
            conflict={item}
            isAccepted={acceptedIndexes.includes(item.index)}
            onChange={isAccepted => changeChoice(item.index, isAccepted)}
          />
        )}
      />
      <Button
        label={t('importSheet.conflicts.continue')}
        onPress={() => onContinue(acceptedIndexes)}
      />
    </>
  );
}
