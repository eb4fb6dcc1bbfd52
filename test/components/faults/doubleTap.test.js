import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackupRows} from 'components/Backup/BackupRows';
import {ROUTES} from 'navigation/routes';
import {listOpenings} from 'store/openings/queries';
import {listPhotos} from 'store/photos/queries';
import {listProjects} from 'store/projects/queries';
import {
  PROJECT,
  createDevice,
  exportBytes,
} from '../../imports/support/fixtures';
import {pressElement, renderProjectRoute} from '../../support/projectScreens';
import {renderWithProviders} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';
import {fireReading, renderEditor} from '../OpeningEditor/renderEditor';
import {enterReading, renderSetEditor} from '../SetEditor/renderSetEditor';

/** Presses the button twice, before the first press has rendered anything. */
async function pressTwice(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

const listRouteNames = navigation =>
  navigation.getRootState().routes.map(route => route.name);

const listLabels = async ({store, projectId}) =>
  (await listOpenings(store, projectId)).map(opening => opening.label);

const renderProject = () =>
  renderProjectRoute(ROUTES.ProjectDetail, {openings: [{wTop: 1200}]});

async function openOpeningMenu() {
  const app = await renderProject();
  await pressElement(screen.getByLabelText('Opening actions'));
  return app;
}

describe('one screen opens after a double tap on', () => {
  test('a project', async () => {
    const {navigation} = await renderProjectRoute(ROUTES.ProjectList);

    await pressTwice(/Flat 4B/);

    expect(listRouteNames(navigation)).toEqual([
      ROUTES.ProjectList,
      ROUTES.ProjectDetail,
    ]);
  });

  test('Add opening', async () => {
    const {navigation} = await renderProject();

    await pressTwice('Add opening');

    expect(listRouteNames(navigation).slice(2)).toEqual([ROUTES.OpeningEditor]);
  });

  test('the link to a duplicate', async () => {
    const {navigation} = await openOpeningMenu();
    await pressControl(/^Duplicate/);

    await pressTwice('Open');

    expect(listRouteNames(navigation).slice(2)).toEqual([ROUTES.OpeningEditor]);
  });
});

describe('one record is created after a double tap on', () => {
  test('Next opening', async () => {
    const app = await renderEditor();
    await fireReading('Width top', '1200');

    await pressTwice('Next opening');
    await fireReading('Width top', '900');

    expect(await listLabels(app)).toEqual(['W1', 'W2']);
  });

  test('Duplicate in the opening list', async () => {
    const app = await openOpeningMenu();

    await pressTwice(/^Duplicate/);

    expect(await listLabels(app)).toEqual(['W1', 'W2']);
  });

  test('Duplicate in the editor', async () => {
    const app = await renderEditor({opening: {wTop: 1200}});

    await pressTwice(/^Duplicate/);

    expect(await listLabels(app)).toEqual(['W1', 'W2']);
  });

  test('Duplicate in the editor, while the copy is loading', async () => {
    const app = await renderEditor({opening: {wTop: 1200}});
    let resumeQuery;
    const unsubscribe = app.store.subscribe(() => {
      unsubscribe();
      // Holds the queries that follow the write, as a slow phone does.
      const resumed = new Promise(resolve => (resumeQuery = resolve));
      const {query} = app.services.database;
      app.services.database.query = (...args) =>
        resumed.then(() => query(...args));
    });

    await pressControl(/^Duplicate/);
    await pressControl(/^Duplicate/);
    await act(async () => resumeQuery());

    expect(await listLabels(app)).toEqual(['W1', 'W2']);
  });

  test('Save of a set with a new opening', async () => {
    const app = await renderSetEditor({
      elements: [{width: 800, height: 1400}],
      hasOpeningParam: false,
    });
    await enterReading('Element width', '900');
    await enterReading('Element height', '2100');

    await pressTwice('Save');

    expect(await listLabels(app)).toEqual(['B1', 'W1']);
  });

  test('Take photo', async () => {
    const {services, store, openingId} = await renderEditor({opening: {}});
    services.imagePicker.queueResult([{width: 800, height: 600}]);
    services.imagePicker.queueResult([{width: 800, height: 600}]);

    await pressTwice('Take photo');

    expect(await listPhotos(store, openingId)).toHaveLength(1);
  });

  test('Import project', async () => {
    const content = await exportBytes(await createDevice([PROJECT]), 'json');
    const {services, store} = await renderWithProviders(<BackupRows />);
    const pickSpy = jest.spyOn(services.documentPicker, 'pickDocument');
    services.documentPicker.queueResult({content});

    await pressTwice(/^Import project/);
    await screen.findByRole('button', {name: 'Open project'});

    expect(pickSpy).toHaveBeenCalledTimes(1);
    expect(await listProjects(store)).toHaveLength(1);
  });
});

test('one backup is shared after a double tap', async () => {
  const {services} = await createDevice([PROJECT]);
  await renderWithProviders(<BackupRows />, {services});
  await pressControl(/^Back up all projects/);

  await pressTwice('Share ZIP');
  await screen.findByText('Backup shared');

  const exportDirectory = `${services.fileSystem.cacheDirectory}/exports`;
  expect(services.fileSystem.listFilePaths(exportDirectory)).toHaveLength(1);
});
