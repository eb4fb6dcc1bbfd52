import {screen} from '@testing-library/react-native';
import {READINGS} from '../../domain/fixtures';
import {
  fireReading,
  focusField,
  getField,
  press,
  renderEditor,
} from './renderEditor';

test('a new opening starts with its first field active', async () => {
  await renderEditor();
  expect(screen.getByText('Width top in mm')).toBeOnTheScreen();
});

test('an existing opening starts without the keypad', async () => {
  await renderEditor({opening: READINGS});
  expect(screen.queryByLabelText('Keypad')).toBeNull();
});

test('the focusField parameter activates that field', async () => {
  await renderEditor({opening: READINGS, params: {focusField: 'diag2'}});
  expect(screen.getByText('Diagonal 2 in mm')).toBeOnTheScreen();
});

test('a reading is stored at once', async () => {
  const {getOpenings} = await renderEditor();
  await fireReading('Width top', '1,234');
  expect(await getOpenings()).toMatchObject([{label: 'W1', wTop: 1234}]);
});

test('a reading updates the frame', async () => {
  await renderEditor({opening: READINGS});
  await fireReading('Width top', '1.197');
  expect(screen.getByText(/1167 × 1447/)).toBeOnTheScreen();
});

test('a cm project shows readings and the frame in centimetres', async () => {
  await renderEditor({opening: READINGS, project: {units: 'cm'}});
  expect(getField('Width middle')).toHaveProp('placeholder', '119.8');
  expect(screen.getByText('116.8 × 144.7 cm')).toBeOnTheScreen();
});

test('an out-of-range reading shows the range', async () => {
  await renderEditor();
  await fireReading('Width top', '49');
  expect(
    screen.getByText('Enter a value from 50 to 10000 mm'),
  ).toBeOnTheScreen();
});

test('repeated refused readings link to the laser help', async () => {
  const {navigation} = await renderEditor();
  await fireReading('Width top', '&é"');
  await fireReading('Width top', '&é(');
  await press('Laser help');
  expect(navigation.getCurrentRoute().name).toBe('LaserHelp');
});

test('pending keypad digits show the value that they will store', async () => {
  await renderEditor({project: {units: 'cm'}});
  await press('8');
  await press('5');
  expect(screen.getByText('= 85 cm')).toBeOnTheScreen();
});

test('a replaced value is shown, and Undo restores it', async () => {
  const {getOpenings} = await renderEditor({opening: READINGS});
  await fireReading('Width top', '0.9');
  expect(screen.getByText('Width top: 900 mm, was 1200 mm')).toBeOnTheScreen();
  await press('Undo');
  expect((await getOpenings())[0].wTop).toBe(1200);
});

test('Laser mode skips the sill height of a door', async () => {
  await renderEditor({opening: {...READINGS, type: 'door'}});
  await fireReading('Wall depth', '0.24');
  expect(screen.queryByLabelText('Keypad')).toBeNull();
});

test('the screen stays awake only in Laser mode', async () => {
  const {services} = await renderEditor();
  expect(services.keepAwake.isEnabled).toBe(true);
  await press('Laser mode', 'switch');
  expect(services.keepAwake.isEnabled).toBe(false);
});

test('a result of 0 or less is an error, not a size', async () => {
  await renderEditor({opening: {...READINGS, hLeft: 50}});
  expect(screen.getByText('No frame fits')).toBeOnTheScreen();
});

test('a hint names the outlier', async () => {
  await renderEditor({opening: {...READINGS, wMid: 1020}});
  expect(screen.getByText('Width middle stands out')).toBeOnTheScreen();
});

test('the guide asks for full-span readings with a mixed-height set', async () => {
  const elements = [
    {width: 800, height: 1400},
    {width: 900, height: 2100},
  ];
  await renderEditor({opening: {windowSet: {elements}}});
  await focusField('Width bottom');
  expect(screen.getByText(/only full-span readings/)).toBeOnTheScreen();
});

describe('copied readings', () => {
  const opening = {...READINGS, copiedFields: ['wTop', 'wMid']};

  test('measuring a field removes its mark', async () => {
    const {getOpenings} = await renderEditor({opening});
    await fireReading('Width top', '1.2');
    expect((await getOpenings())[0].copiedFields).toEqual(['wMid']);
  });

  test('Undo restores the mark', async () => {
    const {getOpenings} = await renderEditor({opening});
    await fireReading('Width top', '1.201');
    await press('Undo');
    expect((await getOpenings())[0].copiedFields).toContain('wTop');
  });

  test('confirming removes every mark', async () => {
    const {getOpenings} = await renderEditor({opening});
    await press('Confirm readings');
    expect((await getOpenings())[0].copiedFields).toEqual([]);
  });
});

test('a refused reading does not offer to undo the previous one', async () => {
  await renderEditor();
  await fireReading('Width top', '1200');

  await fireReading('Width middle', 'abc');

  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test('the room chips start with the room of the opening', async () => {
  await renderEditor({opening: {room: 'Study'}, openings: [{room: 'Hall'}]});

  const chips = await screen.findByLabelText('Room suggestions');

  expect(chips).toHaveTextContent(/^StudyHall/);
});
