import {screen} from '@testing-library/react-native';
import {ReadingConflictNotice} from 'components/Sync/ReadingConflictNotice';
import {pickReadings} from 'domain/readingFields';
import {updateOpening} from 'store/openings/commands';
import {getOpening} from 'store/openings/queries';
import {getProject} from 'store/projects/queries';
import {getWindowSet} from 'store/windowSets/queries';
import {runSync} from 'sync/runSync';
import {createRemoteDevice} from '../../../dev/fakes/sync/createRemoteDevice';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {createTestStore} from '../../support/createTestStore';
import {renderWithProviders} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';

const OPENING = {
  wTop: 1200,
  wMid: 1198,
  hLeft: 1500,
  windowSet: {elements: [{width: 800, height: 1400}]},
};
const NOTICE_NAME = /Sync replaced/;

/** `action` names the edit that the second device makes concurrently. */
async function renderNotice(action, projectValues = {}) {
  const {store, services} = await createTestStore();
  const [{projectId, openingIds}] = await seedProjects(services, [
    {name: 'Flat 4B', openings: [OPENING], ...projectValues},
  ]);
  const [openingId] = openingIds;
  await createRemoteDevice(services)[action]?.();
  await runSync(store, services.syncStore);
  const onRestore = jest.fn(values => updateOpening(store, openingId, values));
  await renderWithProviders(
    <ReadingConflictNotice
      openingId={openingId}
      project={await getProject(store, projectId)}
      readings={pickReadings(await getOpening(store, openingId))}
      onRestore={onRestore}
    />,
    {services},
  );
  return {store, openingId, onRestore};
}

test('nothing is shown without a conflict', async () => {
  await renderNotice(null);
  expect(screen.queryByText(NOTICE_NAME)).toBeNull();
});

test('only the readings that differ are compared, in the units of the project', async () => {
  await renderNotice('injectReadingConflict', {units: 'cm'});
  await pressControl(NOTICE_NAME);
  expect(
    screen.getAllByRole('radio').map(radio => radio.props.accessibilityLabel),
  ).toEqual([
    'Width top (cm), Current, 121.2',
    'Width top (cm), Replaced, 120',
    'Height left (cm), Current, 150.8',
    'Height left (cm), Replaced, 150',
  ]);
});

test('only the chosen reading is restored', async () => {
  const {onRestore} = await renderNotice('injectReadingConflict');
  await pressControl(NOTICE_NAME);
  await pressControl('Width top (mm), Replaced, 1200', 'radio');
  await pressControl('Restore 1 reading');
  expect(onRestore.mock.calls).toEqual([[{wTop: 1200}]]);
  expect(screen.queryByText(NOTICE_NAME)).toBeNull();
});

test('keeping the current readings removes the notice', async () => {
  const {onRestore} = await renderNotice('injectReadingConflict');
  await pressControl(NOTICE_NAME);
  await pressControl('Keep current readings');
  expect(onRestore).not.toHaveBeenCalled();
  expect(screen.queryByText(NOTICE_NAME)).toBeNull();
});

test('a failed restore keeps the offer', async () => {
  const {onRestore} = await renderNotice('injectReadingConflict');
  onRestore.mockRejectedValueOnce(new Error('database or disk is full'));
  await pressControl(NOTICE_NAME);
  await pressControl('Width top (mm), Replaced, 1200', 'radio');
  await pressControl('Restore 1 reading');
  expect(
    screen.getByRole('radio', {name: 'Width top (mm), Replaced, 1200'}),
  ).toBeChecked();
});

test('a Closed project shows the readings but offers no choice', async () => {
  await renderNotice('injectReadingConflict', {status: 'closed'});
  await pressControl(NOTICE_NAME);
  expect(
    screen.getByRole('radio', {name: 'Width top (mm), Replaced, 1200'}),
  ).toBeDisabled();
  expect(
    screen.queryByRole('button', {name: 'Keep current readings'}),
  ).toBeNull();
});

test('a replaced set is restored', async () => {
  const {store, openingId} = await renderNotice('injectSetConflict');
  await pressControl(NOTICE_NAME);
  await pressControl(/Replaced, 800 × 1400/, 'radio');
  await pressControl('Restore the replaced set');
  expect((await getWindowSet(store, openingId)).elements).toMatchObject([
    {width: 800},
  ]);
});
