import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {updateProject} from 'store/projects/commands';
import {listProjects} from 'store/projects/queries';
import {generateProjects} from '../../../dev/samples/generateProjects';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {
  createTestServices,
  restartServices,
} from '../../support/createTestServices';
import {SKEWED_OPENING, SQUARE_OPENING} from '../../support/measuredOpenings';
import {
  answerDialog,
  pressButton,
  pressRadio,
} from '../../support/projectScreens';
import {renderApp} from '../../support/renderApp';

const PROJECTS = [
  {name: 'Łódź 4B', status: 'draft'},
  {name: 'Bakery', client: 'MÜLLER', status: 'closed'},
];

async function renderList(projects, services = createTestServices()) {
  const [ids] = await seedProjects(services, projects);
  return {...ids, ...(await renderApp({services}))};
}

const getCards = () => screen.queryAllByTestId('project-card');

async function search(text) {
  const field = screen.getByLabelText('Search name or client');
  await act(async () => fireEvent.changeText(field, text));
}

async function requestDeletion() {
  await pressButton('More actions');
  await pressButton('Delete project');
}

test('a card shows the client, site, status, opening count and date', async () => {
  await renderList([
    {name: 'Flat', client: 'Elm', site: 'Quay Street', openings: [{}]},
  ]);

  expect(getCards()[0]).toHaveTextContent(
    /Flat.*Draft.*Elm.*Quay Street.*1 opening.*Today/,
  );
});

test('a card counts the openings that have warnings', async () => {
  await renderList([
    {name: 'Flat', openings: [SKEWED_OPENING, SQUARE_OPENING, {}]},
  ]);

  expect(screen.getByLabelText('2 openings with warnings')).toBeOnTheScreen();
});

test('warnings are counted only for the cards on screen', async () => {
  const services = createTestServices();
  const query = jest.spyOn(services.database, 'query');
  const projects = generateProjects({projectCount: 40, openingCount: 1});
  await seedProjects(services, projects);
  query.mockClear();

  await renderApp({services});

  const [, [projectIdsJson]] = query.mock.calls.find(([sql]) =>
    sql.includes('FROM openings WHERE projectId IN'),
  );
  expect(JSON.parse(projectIdsJson).length).toBeLessThan(projects.length / 2);
});

test('a recovered project is marked', async () => {
  const {store} = await renderList([{name: 'Flat'}]);

  await act(() =>
    store.writeChanges(() => ({
      statements: [{sql: 'UPDATE projects SET isRecovered = 1'}],
    })),
  );

  expect(within(getCards()[0]).getByText('Recovered')).toBeOnTheScreen();
});

test('a card follows an edit', async () => {
  const {store, projectId} = await renderList([{name: 'Flat'}]);

  await act(() => updateProject(store, projectId, {name: 'Cottage'}));

  expect(getCards()[0]).toHaveTextContent(/Cottage/);
});

test('a card opens its project', async () => {
  const {navigation, projectId} = await renderList([{name: 'Flat'}]);

  await pressButton(/Flat/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.ProjectDetail,
    params: {projectId},
  });
});

test.each([
  ['the empty state', []],
  ['the list', PROJECTS],
])('Import project on %s opens the file picker', async (name, projects) => {
  const {services} = await renderList(projects);
  const pickDocument = jest.spyOn(services.documentPicker, 'pickDocument');

  await pressButton('Import project');

  expect(pickDocument).toHaveBeenCalledWith({kind: 'import'});
});

test('the filter is remembered after a restart', async () => {
  const {services, unmount} = await renderList(PROJECTS);
  await pressRadio('Closed 1');
  unmount();

  await renderApp({services: restartServices(services)});

  expect(screen.getByRole('radio', {name: 'Closed 1'})).toBeChecked();
  expect(getCards()).toHaveLength(1);
});

test('a status without projects says so', async () => {
  await renderList(PROJECTS);

  await pressRadio('Active 0');

  expect(screen.getByText('No projects with this status')).toBeOnTheScreen();
});

test('a search narrows the cards and the filter counts', async () => {
  await renderList(PROJECTS);

  await search('muller');

  expect(getCards()).toHaveLength(1);
  expect(getCards()[0]).toHaveTextContent(/Bakery/);
  expect(screen.getByRole('radio', {name: 'Draft 0'})).toBeOnTheScreen();
});

test('a search without a match has its own message and a way back', async () => {
  await renderList(PROJECTS);

  await search('%');
  expect(screen.getByText('No projects match your search')).toBeOnTheScreen();
  await pressButton('Show all projects');

  expect(getCards()).toHaveLength(2);
});

test('the menu deletes a project after confirmation', async () => {
  await renderList([{name: 'Flat'}]);

  await requestDeletion();
  await answerDialog('Delete');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the project', async () => {
  const {store} = await renderList([{name: 'Flat'}]);

  await requestDeletion();
  await answerDialog('Cancel');

  expect(await listProjects(store)).toHaveLength(1);
});

test('a failed deletion can be retried', async () => {
  const {services, store} = await renderList([{name: 'Flat'}]);
  services.disk.setFull(true);
  await requestDeletion();
  await answerDialog('Delete');
  services.disk.setFull(false);

  await pressButton('Retry');

  expect(await listProjects(store)).toEqual([]);
});
