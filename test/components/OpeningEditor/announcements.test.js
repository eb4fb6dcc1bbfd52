import {AccessibilityInfo} from 'react-native';
import {SQUARE_OPENING} from '../../support/measuredOpenings';
import {fireReading, renderEditor} from './renderEditor';

/** Resolves to everything that is announced after the reading. */
async function getAnnouncementsAfter(fieldName, text) {
  await renderEditor({opening: SQUARE_OPENING});
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  announceSpy.mockClear();
  await fireReading(fieldName, text);
  return announceSpy.mock.calls.join('\n');
}

test('a new frame size is announced', async () => {
  expect(await getAnnouncementsAfter('Width top', '1197')).toContain('1167 × ');
});

test('a new warning is announced', async () => {
  expect(await getAnnouncementsAfter('Diagonal 1', '1950')).toContain(
    'Out of square',
  );
});

test('a refused reading is announced', async () => {
  expect(await getAnnouncementsAfter('Width top', 'abc')).toContain(
    'Reading not understood',
  );
});
