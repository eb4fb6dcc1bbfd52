import {screen} from '@testing-library/react-native';
import {
  DOOR,
  enterReading,
  getShownValue,
  pressButton,
  pressControl,
  renderSetEditor,
  typeText,
  WINDOW,
} from './renderSetEditor';

test.each([
  ['mm', ['0', '15', '700', '700']],
  ['cm', ['0', '1.5', '70', '70']],
])(
  'a whole bottom offset from the meter is millimetres in a %s project',
  async (units, expectedValues) => {
    await renderSetEditor({
      elements: [{...WINDOW, bottomOffset: 300}],
      project: {units},
    });

    const shownValues = [];
    for (const text of ['0', '15', '700', '0.7']) {
      await enterReading('Bottom offset', text);
      shownValues.push(getShownValue('Bottom offset'));
    }

    expect(shownValues).toEqual(expectedValues);
  },
);

test('Align top raises a window beside a door', async () => {
  await renderSetEditor({elements: [WINDOW, DOOR]});

  await pressButton('Align top');

  expect(getShownValue('Bottom offset')).toBe('700');
});

test('pending text stays with its element when another is selected', async () => {
  const {getStoredSet} = await renderSetEditor({elements: [WINDOW, DOOR]});

  typeText('Element width', '810');
  await pressControl('radio', 'Element 2, Door');
  await pressButton('Save');

  expect((await getStoredSet()).elements).toMatchObject([
    {width: 810},
    {width: 900},
  ]);
});

test('Undo returns to the element of the reading', async () => {
  await renderSetEditor({elements: [WINDOW, DOOR]});
  await enterReading('Element width', '810');
  await pressControl('radio', 'Element 2, Door');

  await pressButton('Undo');

  expect(getShownValue('Element width')).toBe('800');
});

test('moving an element changes the stored order', async () => {
  const {getStoredSet} = await renderSetEditor({elements: [WINDOW, DOOR]});

  await pressButton('Move element right');
  await pressButton('Save');

  expect((await getStoredSet()).elements).toMatchObject([DOOR, WINDOW]);
});

test('a measured element is removed after a confirmation', async () => {
  const {getStoredSet} = await renderSetEditor({elements: [WINDOW, DOOR]});

  await pressButton('Remove element');
  await pressButton('Remove');
  await pressButton('Save');

  expect((await getStoredSet()).elements).toMatchObject([DOOR]);
});

test('a 21st element is refused with the limit', async () => {
  await renderSetEditor({elements: Array(20).fill(WINDOW)});

  await pressButton('Add element');

  expect(screen.getByText('A set holds at most 20 elements')).toBeOnTheScreen();
});

test('changing an element to Fixed clears its operation', async () => {
  const {getStoredSet} = await renderSetEditor({
    elements: [{...DOOR, operation: 'turn', hingeSide: 'left'}],
  });

  await pressControl('radio', 'Fixed');
  await pressButton('Save');

  expect((await getStoredSet()).elements).toMatchObject([
    {operation: null, hingeSide: null},
  ]);
});

test.each([
  [
    'a set that fits',
    {elements: [WINDOW, DOOR]},
    '12 mm spare in width, 8 mm in height',
  ],
  ['a set that is too wide', {elements: [DOOR, DOOR]}, 'Set is 88 mm too wide'],
  [
    'an opening without readings',
    {elements: [DOOR], opening: {}},
    'No recommended frame yet',
  ],
])('the fit message for %s', async (_, options, expectedText) => {
  await renderSetEditor(options);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});
