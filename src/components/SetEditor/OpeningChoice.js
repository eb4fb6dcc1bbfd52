import {useState} from 'react';
import {useController} from 'react-hook-form';
import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {useTranslation} from 'hooks/useTranslation';
import {describeOpening} from 'localization/describeOpening';
import {OpeningOptions} from './OpeningOptions';

/** The linked opening, and a sheet to choose one of `openings` or a new one. */
export function OpeningChoice({
  control,
  openings,
  newOpening,
  units,
  isReadOnly,
}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'openingId'});
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const opening = openings.find(({id}) => id === field.value);
  const label =
    opening?.label ?? t('setEditor.newOpeningValue', {label: newOpening.label});

  function handleChoice(openingId) {
    setIsSheetVisible(false);
    field.onChange(openingId);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="grid-2x2"
          title={t('setEditor.opening', {label})}
          detail={
            opening
              ? describeOpening(t, opening)
              : t('setEditor.newOpeningDetail')
          }
          onPress={isReadOnly ? undefined : () => setIsSheetVisible(true)}
        />
      </ListGroup>
      <BottomSheet
        isVisible={isSheetVisible}
        isScrollable={false}
        title={t('setEditor.chooseOpening')}
        subtitle={t('setEditor.chooseOpeningHint')}
        onClose={() => setIsSheetVisible(false)}>
        <OpeningOptions
          openings={openings}
          newLabel={newOpening.label}
          units={units}
          value={opening?.id ?? null}
          onChange={handleChoice}
        />
      </BottomSheet>
    </>
  );
}
