import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {i18n} from 'localization/i18n';
import {ROUTES} from 'navigation/routes';
import {changeProjectStatus, createProject} from 'store/projects/commands';
import {getProject} from 'store/projects/queries';
import {getSettings} from 'store/settings/queries';
import {createTestServices} from '../../support/createTestServices';
import {renderRoute} from '../../support/renderApp';

const SIDE_CLEARANCE = 'New building: clearance each side';

let app;

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

async function enterValue(label, text) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  await act(async () =>
    fireEvent(input, 'submitEditing', {nativeEvent: {text}}),
  );
}

async function addProject(statuses = []) {
  let projectId;
  await act(async () => {
    projectId = await createProject(app.store, {
      name: 'Flat 4B',
      context: 'new',
      units: 'mm',
    });
    for (const status of statuses) {
      await changeProjectStatus(app.store, projectId, status);
    }
  });
  return projectId;
}

const waitUntilClosed = () =>
  waitFor(() =>
    expect(app.navigation.getCurrentRoute().name).toBe(ROUTES.ProjectList),
  );

describe('language', () => {
  test('follows the device by default', async () => {
    await renderRoute(ROUTES.Settings, undefined, {
      services: createTestServices({deviceLocale: 'pl-PL'}),
    });

    expect(i18n.language).toBe('pl');
  });

  test('changes without a restart', async () => {
    await renderRoute(ROUTES.Settings);

    await pressControl('Language');
    await pressControl('Deutsch', 'radio');

    await waitFor(() => expect(i18n.language).toBe('de'));
  });

  test('of the report leaves the app as it is', async () => {
    const {store} = await renderRoute(ROUTES.Settings);

    await pressControl('Report language');
    await pressControl('Polski', 'radio');

    expect(await getSettings(store)).toMatchObject({
      language: null,
      reportLanguage: 'pl',
    });
  });
});

describe('in English', () => {
  beforeEach(async () => {
    app = await renderRoute(ROUTES.Settings);
  });

  test('auto-activate is stored at once', async () => {
    await pressControl('Auto-activate on share', 'switch');

    expect((await getSettings(app.store)).autoActivate).toBe(true);
  });

  test('a clearance is stored at once', async () => {
    await enterValue(SIDE_CLEARANCE, '12');

    expect((await getSettings(app.store)).gapSideNew).toBe(12);
  });

  test('a clearance above 200 mm is refused with the range', async () => {
    await enterValue(SIDE_CLEARANCE, '201');

    expect(screen.getByText(/0 to 200 mm/)).toBeOnTheScreen();
    expect((await getSettings(app.store)).gapSideNew).toBe(10);
  });

  test('a failed write keeps the typed value for Retry', async () => {
    app.services.disk.setFull(true);
    await enterValue(SIDE_CLEARANCE, '12');
    expect(screen.getByLabelText(SIDE_CLEARANCE)).toHaveProp(
      'placeholder',
      '12',
    );

    app.services.disk.setFull(false);
    await pressControl('Retry');

    expect((await getSettings(app.store)).gapSideNew).toBe(12);
  });

  test('leaving after a failed write asks before discarding', async () => {
    app.services.disk.setFull(true);
    await enterValue(SIDE_CLEARANCE, '12');

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Restore defaults resets the values after a confirmation', async () => {
    await enterValue('Diagonal difference', '9');

    await pressControl('Restore defaults');
    await pressControl('Restore');

    expect((await getSettings(app.store)).tolDiag).toBe(5);
  });

  test.each([
    ['Apply to projects', {gapSide: 12, tolDiag: 9}],
    ['New projects only', {gapSide: 10, tolDiag: 5}],
  ])(
    'after two changes, "%s" gives a Draft %o',
    async (answer, expectedRules) => {
      const projectId = await addProject();
      await enterValue(SIDE_CLEARANCE, '12');
      await enterValue('Diagonal difference', '9');

      await pressControl('Back');
      await pressControl(answer);

      await waitUntilClosed();
      expect(await getProject(app.store, projectId)).toMatchObject(
        expectedRules,
      );
    },
  );

  test('a Closed project is not offered the change', async () => {
    const projectId = await addProject(['active', 'closed']);
    await enterValue(SIDE_CLEARANCE, '12');

    await pressControl('Back');

    await waitUntilClosed();
    expect((await getProject(app.store, projectId)).gapSide).toBe(10);
  });

  test('a change that was reverted asks nothing', async () => {
    await addProject();
    await enterValue(SIDE_CLEARANCE, '12');
    await enterValue(SIDE_CLEARANCE, '10');

    await pressControl('Back');

    await waitUntilClosed();
    expect(screen.queryByText('Apply to existing projects?')).toBeNull();
  });
});
