import {act, fireEvent, screen} from '@testing-library/react-native';
import {deleteOpening, updateOpening} from 'store/openings/commands';
import {
  fireReading,
  getField,
  press,
  renderEditor,
  typeText,
} from './renderEditor';

describe('new opening', () => {
  test('is not stored if it was never touched', async () => {
    const {getOpenings} = await renderEditor();
    await press('Done');
    expect(await getOpenings()).toEqual([]);
  });

  test('takes the next label and the previous room and floor', async () => {
    const {getOpenings} = await renderEditor({
      openings: [{label: 'W4', room: 'Hall', floor: '2'}],
    });
    await fireReading('Width top', '1.2');
    expect((await getOpenings())[1]).toMatchObject({
      label: 'W5',
      room: 'Hall',
      floor: '2',
    });
  });

  test('has a label that follows its type', async () => {
    await renderEditor();
    await press('Door', 'radio');
    expect(getField('Label')).toHaveDisplayValue('D1');
  });

  test('keeps a typed label when its type changes', async () => {
    await renderEditor();
    await typeText('Label', 'W9');
    await press('Door', 'radio');
    expect(getField('Label')).toHaveDisplayValue('W9');
  });
});

test('a room chip stores the room', async () => {
  const {getOpenings} = await renderEditor({opening: {}});
  await press('Kitchen', 'radio');
  expect((await getOpenings())[0].room).toBe('Kitchen');
});

test('leaving the screen stores pending keypad digits', async () => {
  const {navigation, getOpenings} = await renderEditor();
  await press('2');
  await act(async () => navigation.goBack());
  expect(await getOpenings()).toMatchObject([{wTop: 2000}]);
});

test('Next opening starts the opening with the next label', async () => {
  await renderEditor();
  await fireReading('Width top', '1.2');
  await press('Next opening');
  expect(getField('Label')).toHaveDisplayValue('W2');
});

test('Duplicate opens the copy', async () => {
  await renderEditor({opening: {wTop: 1200}});
  await press('Duplicate opening');
  expect(screen.getByText('1 copied reading')).toBeOnTheScreen();
});

test('Delete removes the opening after confirmation', async () => {
  const {getOpenings} = await renderEditor({opening: {wTop: 1200}});
  await press('Delete opening');
  await press('Delete');
  expect(await getOpenings()).toEqual([]);
});

test('an overlong label names its limit and does not block a reading', async () => {
  const {getOpenings} = await renderEditor({opening: {}});
  await typeText('Label', 'W'.repeat(41));
  await fireReading('Width top', '1.2');
  expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
  expect(await getOpenings()).toMatchObject([{label: 'W1', wTop: 1200}]);
});

describe('failed write', () => {
  async function renderFailedWrite() {
    const editor = await renderEditor();
    editor.services.disk.setFull(true);
    await fireReading('Width top', '1.2');
    await fireReading('Width middle', '1.198');
    return editor;
  }

  test('shows the error and keeps the values', async () => {
    await renderFailedWrite();
    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
    expect(getField('Width top')).toHaveProp('placeholder', '1200');
  });

  test('Retry stores every value', async () => {
    const {services, getOpenings} = await renderFailedWrite();
    services.disk.setFull(false);
    await press('Retry');
    expect(await getOpenings()).toMatchObject([{wTop: 1200, wMid: 1198}]);
  });

  test('Back asks before discarding the values', async () => {
    const {navigation} = await renderFailedWrite();
    await press('Back');
    expect(navigation.getCurrentRoute().name).toBe('OpeningEditor');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('change from elsewhere', () => {
  test('reaches a field that is not in use', async () => {
    const {store, openingId} = await renderEditor({opening: {wTop: 1200}});
    await act(() => updateOpening(store, openingId, {wTop: 1198}));
    expect(getField('Width top')).toHaveProp('placeholder', '1198');
  });

  test('does not overwrite text that is being typed', async () => {
    const {store, openingId} = await renderEditor({opening: {}});
    fireEvent(getField('Room'), 'focus');
    await typeText('Room', 'Kit');
    await act(() => updateOpening(store, openingId, {room: 'Hall'}));
    expect(getField('Room')).toHaveDisplayValue('Kit');
  });

  test('a deletion is shown', async () => {
    const {store, openingId} = await renderEditor({opening: {}});
    await act(() => deleteOpening(store, openingId));
    expect(screen.getByText('This opening was deleted')).toBeOnTheScreen();
  });
});

test("a Closed project's opening is read-only until it is reopened", async () => {
  await renderEditor({opening: {wTop: 1200}, project: {status: 'closed'}});
  expect(getField('Width top')).toHaveProp('readOnly', true);
  await press('Reopen');
  expect(getField('Width top')).toHaveProp('readOnly', false);
});
