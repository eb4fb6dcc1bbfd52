import {normalizeOperation} from 'domain/operationRules';

/**
 * For example "Tilt and turn, hinges left, opens inward".
 * @param item An opening or a set element.
 * @returns null when no operation was entered.
 */
export function describeOperation(t, item) {
  const {operation, hingeSide, direction} = normalizeOperation(item);
  if (operation === null) {
    return null;
  }
  return [
    t(`operationPicker.operations.${operation}`),
    hingeSide && t(`operationPicker.hingePhrases.${hingeSide}`),
    direction && t(`operationPicker.directionPhrases.${direction}`),
  ]
    .filter(Boolean)
    .join(', ');
}
