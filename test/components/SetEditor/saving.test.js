import {act, screen} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {getProjectOverview} from 'store/projects/contents';
import {listOpeningConflicts} from 'store/sync/conflicts';
import {saveWindowSet} from 'store/windowSets/commands';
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

test('Save commits pending text first', async () => {
  const {getStoredSet} = await renderSetEditor({elements: [WINDOW]});

  typeText('Element width', '0,85');
  await pressButton('Save');

  expect((await getStoredSet()).elements[0].width).toBe(850);
});

test('Save stays on the screen when pending text is refused', async () => {
  const {getRouteName} = await renderSetEditor({elements: [WINDOW]});

  typeText('Element width', 'abc');
  await pressButton('Save');

  expect(getRouteName()).toBe(ROUTES.SetEditor);
});

test('Save selects the first element without a size', async () => {
  await renderSetEditor({elements: [WINDOW]});
  await pressButton('Add element');
  await pressControl('radio', 'Element 1, Fixed');

  await pressButton('Save');

  expect(
    screen.getByText('Enter the width and the height of element 2.'),
  ).toBeOnTheScreen();
});

test('Retry after a failed write stores the typed values', async () => {
  const {services, getStoredSet} = await renderSetEditor({elements: [WINDOW]});
  await enterReading('Element width', '850');
  services.disk.setFull(true);
  await pressButton('Save');
  services.disk.setFull(false);

  await pressButton('Retry');

  expect((await getStoredSet()).elements[0].width).toBe(850);
});

test('a set without an opening creates one', async () => {
  const {store, projectId} = await renderSetEditor({hasOpeningParam: false});
  await enterReading('Element width', '800');
  await enterReading('Element height', '1400');

  await pressButton('Save');

  const {openings} = await getProjectOverview(store, projectId);
  expect(openings[1]).toMatchObject({
    label: 'W1',
    windowSet: {elements: [WINDOW]},
  });
});

test('choosing another opening moves the set', async () => {
  const {getStoredSet} = await renderSetEditor({
    elements: [WINDOW],
    otherOpenings: [{label: 'W7'}],
  });

  await pressButton(/^Opening/);
  await pressControl('radio', /^W7/);
  await pressButton('Save');

  expect([await getStoredSet(0), await getStoredSet(1)]).toMatchObject([
    null,
    {elements: [WINDOW]},
  ]);
});

test('an opening that has another set is not offered', async () => {
  await renderSetEditor({
    otherOpenings: [
      {label: 'W7', windowSet: {elements: [DOOR]}},
      {label: 'W8'},
    ],
  });

  await pressButton(/^Opening/);

  expect(screen.getAllByRole('radio', {name: /^W\d/})).toHaveLength(1);
});

test('Back asks before it discards pending text', async () => {
  await renderSetEditor({elements: [WINDOW]});

  typeText('Element width', '850');
  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Back leaves an unchanged set without a question', async () => {
  const {getRouteName} = await renderSetEditor({elements: [WINDOW]});

  await pressButton('Back');

  expect(getRouteName()).toBe(ROUTES.ProjectList);
});

test('Delete set removes the set after a confirmation', async () => {
  const {getStoredSet} = await renderSetEditor({elements: [WINDOW]});

  await pressButton('Delete set');
  await pressButton('Delete');

  expect(await getStoredSet()).toBeNull();
});

test('a closed project shows the set and offers no change', async () => {
  await renderSetEditor({
    elements: [WINDOW, DOOR],
    project: {status: 'closed'},
  });

  expect(getShownValue('Element width')).toBe('800');
  expect(
    screen.queryAllByRole('button', {
      name: /Save|Add element|Remove|Delete set/,
    }),
  ).toEqual([]);
});

test('Laser mode keeps the screen awake', async () => {
  const {services} = await renderSetEditor();

  expect(services.keepAwake.isEnabled).toBe(true);
});

test('Save keeps sizes that arrived while the form was open', async () => {
  const {store, projectId, getStoredSet} = await renderSetEditor({
    elements: [WINDOW],
  });
  const loadedSet = await getStoredSet();
  const {openingId} = loadedSet;
  const values = {name: 'Set', elements: [{...WINDOW, width: 790}]};
  await act(() =>
    saveWindowSet(store, {projectId, openingId, loadedSet, values}),
  );

  await enterReading('Element width', '850');
  await pressButton('Save');

  expect(await listOpeningConflicts(store, openingId)).toMatchObject([
    {windowSet: {elements: [{width: 790}]}},
  ]);
});
