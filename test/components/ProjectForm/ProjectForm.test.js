import {act, fireEvent, screen} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {updateProject} from 'store/projects/commands';
import {getProject, listProjects} from 'store/projects/queries';
import {
  answerDialog,
  pressButton,
  pressRadio,
  renderProjectRoute,
} from '../../support/projectScreens';
import {renderRoute} from '../../support/renderApp';

const SIZE_NOTICE = 'The frame sizes will change';

const renderNewForm = () => renderRoute(ROUTES.ProjectForm);
const renderEditForm = project =>
  renderProjectRoute(ROUTES.ProjectForm, project);

async function typeText(label, text) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

async function focusSizeRule(label) {
  await pressButton(/Clearances and thresholds/);
  await act(async () => fireEvent(screen.getByLabelText(label), 'focus'));
}

async function enterSizeRule(label, ...digits) {
  await focusSizeRule(label);
  for (const digit of digits) {
    await pressButton(digit);
  }
  await pressButton('Hide keypad');
}

describe('a new project', () => {
  test('is stored with its context’s clearances, and its detail opens', async () => {
    const {store, navigation} = await renderNewForm();

    await typeText('Name', ' Flat 4B ');
    await pressRadio('Replacement');
    await pressRadio('cm');
    await pressButton('Save');

    const route = navigation.getCurrentRoute();
    expect(route.name).toBe(ROUTES.ProjectDetail);
    expect(await getProject(store, route.params.projectId)).toMatchObject({
      name: 'Flat 4B',
      context: 'replacement',
      units: 'cm',
      gapSide: 15,
      gapTop: 20,
    });
  });

  test('is not hidden by the list’s filter', async () => {
    await renderProjectRoute(ROUTES.ProjectList, {status: 'closed'});
    await pressRadio('Closed 1');
    await pressButton('Create project');
    await typeText('Name', 'Cottage');

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', {name: /Cottage/})).toBeOnTheScreen();
  });

  test('needs a name', async () => {
    const {store} = await renderNewForm();

    await pressButton('Save');

    expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
    expect(await listProjects(store)).toEqual([]);
  });

  test('names the limit at once and keeps a name that is too long', async () => {
    await renderNewForm();

    await typeText('Name', 'x'.repeat(81));

    expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(81));
  });

  test('is created once after a double tap', async () => {
    const {store} = await renderNewForm();
    await typeText('Name', 'Flat 4B');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await listProjects(store)).toHaveLength(1);
  });

  test('keeps the typed values after a failed write, for Retry', async () => {
    const {services, store} = await renderNewForm();
    await typeText('Name', 'Flat 4B');
    services.disk.setFull(true);
    await pressButton('Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    services.disk.setFull(false);

    await pressButton('Retry');

    expect(await listProjects(store)).toMatchObject([{name: 'Flat 4B'}]);
  });

  test('asks before typed text is discarded', async () => {
    await renderNewForm();
    await typeText('Name', 'Flat 4B');

    await pressButton('Close');
    await answerDialog('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat 4B');
  });

  test('closes without a question while untouched', async () => {
    const {navigation} = await renderNewForm();

    await pressButton('Close');

    expect(navigation.getCurrentRoute().name).toBe(ROUTES.ProjectList);
  });
});

describe('a stored project', () => {
  test('says that the sizes will change with the context', async () => {
    await renderEditForm({context: 'replacement'});
    expect(screen.queryByText(SIZE_NOTICE)).toBeNull();

    await pressRadio('New building');

    expect(screen.getByText(SIZE_NOTICE)).toBeOnTheScreen();
  });

  test('takes the new context’s clearances and keeps its thresholds', async () => {
    const {store, projectId} = await renderEditForm({gapSide: 40, tolDiff: 9});

    await pressRadio('New building');
    await pressButton('Save');

    expect(await getProject(store, projectId)).toMatchObject({
      gapSide: 10,
      gapTop: 15,
      tolDiff: 9,
    });
  });

  test('stores a clearance from the keypad', async () => {
    const {store, projectId} = await renderEditForm();

    await enterSizeRule('Clearance top', '8');
    await pressButton('Save');

    expect(await getProject(store, projectId)).toMatchObject({gapTop: 8});
  });

  test('refuses a clearance above 200 mm', async () => {
    await renderEditForm();

    await enterSizeRule('Clearance top', '2', '0', '1');

    expect(screen.getByText(/0 to 200/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Clearance top')).toHaveProp(
      'placeholder',
      '20',
    );
  });

  test('asks before pending keypad digits are discarded', async () => {
    await renderEditForm();
    await focusSizeRule('Clearance top');
    await pressButton('8');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('can return to the values from Settings', async () => {
    const {store, projectId} = await renderEditForm({gapSide: 40, tolDiff: 9});

    await pressButton(/Clearances and thresholds/);
    await pressButton('Use the values from Settings');
    await pressButton('Save');

    expect(await getProject(store, projectId)).toMatchObject({
      gapSide: 15,
      tolDiff: 5,
    });
  });

  test('keeps a field that changed elsewhere while the form was open', async () => {
    const {store, projectId} = await renderEditForm();
    await typeText('Site', 'Quay Street');
    await act(() => updateProject(store, projectId, {client: 'Elm'}));

    await pressButton('Save');

    expect(await getProject(store, projectId)).toMatchObject({
      site: 'Quay Street',
      client: 'Elm',
    });
  });

  test('cannot be saved while Closed', async () => {
    await renderEditForm({status: 'closed'});

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });
});
