import {useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {ChipGroup} from 'common/Chip/ChipGroup';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {OPENING_TYPES} from 'domain/enums';
import {getNextLabel, isDefaultLabel} from 'domain/openingLabels';
import {useTranslation} from 'hooks/useTranslation';
import {OpeningTextField} from './OpeningTextField';
import {useStyles} from './styles';
import {SuggestionChips} from './SuggestionChips';

const NO_OPERATION = {operation: null, hingeSide: null, direction: null};
const COMMON_FLOOR_NUMBERS = ['1', '2', '3', '4'];

/** Type, label, room and floor. */
export function DetailsSection({ref, control, actions, siblings, isReadOnly}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const type = useWatch({control, name: 'type'});
  const isLabelTypedRef = useRef(false);

  function changeType(newType) {
    if (newType === type) {
      return;
    }
    const values = {type: newType};
    if (
      !isLabelTypedRef.current &&
      isDefaultLabel(actions.getValues('label'), type)
    ) {
      values.label = getNextLabel(
        siblings.map(sibling => sibling.label),
        newType,
      );
    }
    const isOperationInvalid =
      newType === 'other' ||
      (newType !== 'window' && actions.getValues('operation') === 'fixed');
    actions.changeValues(
      isOperationInvalid ? {...values, ...NO_OPERATION} : values,
    );
  }

  const fieldProps = {control, actions, isReadOnly};
  const chipProps = {control, actions, siblings};
  const floorNames = t('opening.floors', {returnObjects: true});
  return (
    <View ref={ref} collapsable={false} style={styles.section}>
      <View style={styles.group}>
        <SectionHeader title={t('opening.type')} />
        <ChipGroup
          label={t('opening.type')}
          options={OPENING_TYPES.map(value => ({
            value,
            label: t(`openingTypes.${value}`),
          }))}
          value={type}
          onChange={changeType}
          isDisabled={isReadOnly}
        />
      </View>
      <View style={styles.fieldRow}>
        <OpeningTextField
          {...fieldProps}
          name="label"
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={() => {
            isLabelTypedRef.current = true;
          }}
          style={styles.labelField}
        />
        <OpeningTextField
          {...fieldProps}
          name="room"
          style={styles.roomField}
        />
      </View>
      {!isReadOnly && (
        <SuggestionChips
          {...chipProps}
          name="room"
          commonValues={Object.values(
            t('opening.rooms', {returnObjects: true}),
          )}
        />
      )}
      <OpeningTextField {...fieldProps} name="floor" />
      {!isReadOnly && (
        <SuggestionChips
          {...chipProps}
          name="floor"
          commonValues={[
            floorNames.ground,
            ...COMMON_FLOOR_NUMBERS,
            floorNames.basement,
            floorNames.attic,
          ]}
        />
      )}
    </View>
  );
}
