import {act, screen} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {updateOpening} from 'store/openings/commands';
import {deleteProject, markProjectShared} from 'store/projects/commands';
import {getProjectOverview} from 'store/projects/contents';
import {getProject} from 'store/projects/queries';
import {SKEWED_OPENING, SQUARE_OPENING} from '../../support/measuredOpenings';
import {
  answerDialog,
  pressButton,
  pressRadio,
  renderProjectRoute,
} from '../../support/projectScreens';

const renderDetail = project =>
  renderProjectRoute(ROUTES.ProjectDetail, project);

async function getStatus({store, projectId}) {
  return (await getProject(store, projectId)).status;
}

async function markAsShared({store, projectId}) {
  const {contentRevision} = await getProjectOverview(store, projectId);
  await act(() => markProjectShared(store, projectId, contentRevision));
}

test('Add opening opens the editor and stores nothing', async () => {
  const {navigation, store, projectId} = await renderDetail();
  expect(screen.getByText('No openings yet')).toBeOnTheScreen();

  await pressButton('Add opening');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.OpeningEditor,
    params: {projectId},
  });
  expect((await getProjectOverview(store, projectId)).openings).toEqual([]);
});

test('Add opening is refused at the limit of 2000', async () => {
  const {navigation} = await renderDetail({openings: Array(2000).fill({})});

  await pressButton('Add opening');

  expect(screen.getByText(/at most 2,?000 openings/)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.ProjectDetail);
});

test.each([
  [1, 'W1'],
  [3, 'W1, W2 and W3'],
  [6, 'W1, W2, W3, W4 and 2 more'],
])('the notice names %i openings with warnings', async (count, labels) => {
  await renderDetail({
    openings: [...Array(count).fill(SKEWED_OPENING), SQUARE_OPENING],
  });

  expect(screen.getByRole('button', {name: /to check/})).toHaveTextContent(
    new RegExp(`^${count} openings? to check before you leave${labels}$`),
  );
});

test('a project that was deleted elsewhere says so', async () => {
  const {store, projectId} = await renderDetail();

  await act(() => deleteProject(store, projectId));

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});

test('deleting the project returns to the list', async () => {
  const {navigation} = await renderDetail();

  await pressButton('More actions');
  await pressButton('Delete project');
  await answerDialog('Delete');

  expect(navigation.getCurrentRoute().name).toBe(ROUTES.ProjectList);
});

describe('sharing', () => {
  test('an unchanged project says when it was shared', async () => {
    await markAsShared(await renderDetail());

    expect(screen.getByText(/Last shared: Today/)).toBeOnTheScreen();
    expect(screen.getByText('No changes since')).toBeOnTheScreen();
  });

  test('a later reading marks the project as changed', async () => {
    const app = await renderDetail({openings: [SQUARE_OPENING]});
    await markAsShared(app);

    await act(() => updateOpening(app.store, app.openingIds[0], {wTop: 1199}));

    expect(screen.getByText('Changed since')).toBeOnTheScreen();
  });
});

describe('status', () => {
  test('a Draft becomes Active through the selector', async () => {
    const app = await renderDetail();

    await pressRadio('Active');

    expect(await getStatus(app)).toBe('active');
  });

  test('Close project explains that a Draft must be Active first', async () => {
    const app = await renderDetail();

    await pressButton('Close project');
    expect(screen.getByText(/must be Active first/)).toBeOnTheScreen();
    await answerDialog('Cancel');

    expect(await getStatus(app)).toBe('draft');
  });

  test('an Active project does not go back to Draft', async () => {
    const app = await renderDetail({status: 'active'});

    await pressRadio('Draft');
    await answerDialog('OK');

    expect(await getStatus(app)).toBe('active');
  });

  test('closing mentions the remaining warnings', async () => {
    await renderDetail({status: 'active', openings: [SKEWED_OPENING]});

    await pressRadio('Closed');

    expect(screen.getByText(/1 opening still has warnings/)).toBeOnTheScreen();
  });

  test('a Closed project offers Export and Reopen, and no edit', async () => {
    await renderDetail({status: 'closed', openings: [SQUARE_OPENING]});

    expect(
      screen.getAllByRole('button', {name: /^(Export|Reopen)$/}),
    ).toHaveLength(2);
    expect(
      screen.queryAllByRole('button', {
        name: /^(Edit|Add opening|Add set|Close project|Opening actions)$/,
      }),
    ).toEqual([]);
  });
});
