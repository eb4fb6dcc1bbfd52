import {getNextLabel} from 'domain/openingLabels';

test.each([
  [[], 'window', 'W1'],
  [['W1', 'W7', 'W2'], 'window', 'W8'],
  [['W1', 'W2'], 'door', 'D1'],
  [['w9', 'Bay window'], 'window', 'W10'],
])('after %j, a new %s is %s', (labels, type, expectedLabel) => {
  expect(getNextLabel(labels, type)).toBe(expectedLabel);
});
