import {attachUnits} from 'localization/attachUnits';

test('each unit is joined to its number', () => {
  expect(attachUnits('By 10 mm, or 1,5 cm.')).toBe(
    'By 10\u00A0mm, or 1,5\u00A0cm.',
  );
});

test('a word that starts like a unit keeps its space', () => {
  expect(attachUnits('2 cms')).toBe('2 cms');
});
