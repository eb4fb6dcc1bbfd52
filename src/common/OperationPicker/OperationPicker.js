import {View} from 'react-native';
import {Body, Footnote, Label} from 'common/Text/Text';
import {DIRECTIONS, HINGE_SIDES, OPERATIONS} from 'domain/enums';
import {
  canTurn,
  needsDirection,
  normalizeOperation,
} from 'domain/operationRules';
import {useTranslation} from 'hooks/useTranslation';
import {describeOperation} from 'localization/describeOperation';
import {OptionalChoice} from './OptionalChoice';
import {styles} from './styles';

const MOVING_OPERATIONS = OPERATIONS.filter(operation => operation !== 'fixed');

/** `value` and the argument of `onChange` are {operation, hingeSide, direction}. */
export function OperationPicker({
  value,
  onChange,
  canBeFixed = false,
  isReadOnly = false,
}) {
  const {t} = useTranslation();
  const current = normalizeOperation(value);

  if (isReadOnly) {
    return (
      <View style={styles.choice}>
        <Label>{t('operationPicker.operation')}</Label>
        <Body>
          {describeOperation(t, current) ?? t('operationPicker.notSpecified')}
        </Body>
      </View>
    );
  }

  const getChoiceProps = name => ({
    label: t(`operationPicker.${name}`),
    value: current[name],
    onChange: choice =>
      onChange(normalizeOperation({...current, [name]: choice})),
  });
  return (
    <View style={styles.picker}>
      <OptionalChoice
        {...getChoiceProps('operation')}
        values={canBeFixed ? OPERATIONS : MOVING_OPERATIONS}
        getLabel={operation => t(`operationPicker.operations.${operation}`)}
      />
      {canTurn(current.operation) && (
        <OptionalChoice
          {...getChoiceProps('hingeSide')}
          values={HINGE_SIDES}
          getLabel={side => t(`operationPicker.hingeSides.${side}`)}
        />
      )}
      {needsDirection(current.operation) && (
        <OptionalChoice
          {...getChoiceProps('direction')}
          values={DIRECTIONS}
          getLabel={direction => t(`operationPicker.directions.${direction}`)}
        />
      )}
      {current.operation !== null && (
        <Footnote>{t('operationPicker.clearHint')}</Footnote>
      )}
    </View>
  );
}
