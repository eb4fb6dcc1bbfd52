import {act, screen} from '@testing-library/react-native';
import {BackupRows} from 'components/Backup/BackupRows';
import {SyncSettings} from 'components/Sync/SyncSettings';
import {ROUTES} from 'navigation/routes';
import {listAttachments} from 'store/attachments/queries';
import {getProject, listProjects} from 'store/projects/queries';
import {
  PROJECT,
  createDevice,
  exportBytes,
} from '../../imports/support/fixtures';
import {PLAN_DOCUMENT} from '../../support/mediaFixtures';
import {
  answerDialog,
  pressElement,
  renderProjectRoute,
} from '../../support/projectScreens';
import {renderWithProviders} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';
import {renderEditor} from '../OpeningEditor/renderEditor';
import {getShownValue, renderSetEditor} from '../SetEditor/renderSetEditor';

// The writes whose failure is not covered by the tests of their own screen.

const FAILURE_TEXT = /That did not work/;

function failNextWrite({database}) {
  jest
    .spyOn(database, 'executeBatch')
    .mockRejectedValueOnce(new Error('disk I/O error'));
}

async function renderOpeningMenu() {
  const app = await renderProjectRoute(ROUTES.ProjectDetail, {openings: [{}]});
  await pressElement(screen.getByLabelText('Opening actions'));
  return app;
}

test('a failed status change is shown, and stored on Retry', async () => {
  const {services, store, projectId} = await renderProjectRoute(
    ROUTES.ProjectDetail,
  );
  failNextWrite(services);

  await pressControl('Active', 'radio');
  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  await pressControl('Retry');

  expect(await getProject(store, projectId)).toMatchObject({status: 'active'});
});

test('a failed duplication in the list is shown, and stored on Retry', async () => {
  failNextWrite((await renderOpeningMenu()).services);

  await pressControl(/^Duplicate/);
  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  await pressControl('Retry');

  expect(screen.getAllByTestId('opening-row')).toHaveLength(2);
});

test('a failed deletion in the list is shown and keeps the row', async () => {
  failNextWrite((await renderOpeningMenu()).services);

  await pressControl('Delete');
  await answerDialog('Delete');

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByTestId('opening-row')).toBeOnTheScreen();
});

test('a failed deletion in the editor is shown and keeps the editor open', async () => {
  const {services, navigation} = await renderEditor({opening: {wTop: 1200}});
  failNextWrite(services);

  await pressControl(/^Delete/);
  await answerDialog('Delete');

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.OpeningEditor);
});

test('a failed deletion of a set is shown and keeps its sizes', async () => {
  const elements = [{width: 800, height: 1400}];
  failNextWrite((await renderSetEditor({elements})).services);

  await pressControl('Delete set');
  await answerDialog('Delete');

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(getShownValue('Element width')).toBe('800');
});

test('a failed attachment is shown, and stored on Retry', async () => {
  const {services, store, openingId} = await renderEditor({opening: {}});
  services.documentPicker.queueResult(PLAN_DOCUMENT);
  services.documentPicker.queueResult(PLAN_DOCUMENT);
  failNextWrite(services);

  await pressControl('Add file');
  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  await pressControl('Retry');

  expect(await listAttachments(store, openingId)).toHaveLength(1);
});

test('a failed import is shown and saves no project', async () => {
  const content = await exportBytes(await createDevice([PROJECT]), 'json');
  const {services, store} = await renderWithProviders(<BackupRows />);
  services.documentPicker.queueResult({content});
  failNextWrite(services);

  await pressControl(/^Import project/);

  expect(await screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(await act(() => listProjects(store))).toEqual([]);
});

test('a failure to turn sync on is shown and leaves it off', async () => {
  failNextWrite((await renderWithProviders(<SyncSettings />)).services);

  await pressControl('iCloud sync', 'switch');

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});
