import {FlatList} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/List/ListRow';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeOpening} from 'localization/describeOpening';
import {useStyles} from './styles';

const NEW_OPENING_ITEM = {id: null};

/** Virtualised, because a project holds up to 2,000 openings. */
export function OpeningOptions({openings, newLabel, units, value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatSize} = useLengthFormat(units);

  function describeItem(item) {
    if (item === NEW_OPENING_ITEM) {
      return {
        icon: 'plus',
        title: t('setEditor.newOpening', {label: newLabel}),
        detail: t('setEditor.newOpeningDetail'),
      };
    }
    const {frame} = item.evaluation;
    return {
      title: item.label,
      detail: describeOpening(t, item),
      value: frame ? formatSize(frame) : t('sizes.noSize'),
    };
  }

  return (
    <FlatList
      role="radiogroup"
      aria-label={t('setEditor.chooseOpening')}
      style={styles.options}
      data={[NEW_OPENING_ITEM, ...openings]}
      keyExtractor={item => String(item.id)}
      renderItem={({item}) => (
        <ListRow
          {...describeItem(item)}
          role="radio"
          aria-checked={item.id === value}
          trailing={
            item.id === value && <Icon name="check" color="accentText" />
          }
          onPress={() => onChange(item.id)}
        />
      )}
    />
  );
}
