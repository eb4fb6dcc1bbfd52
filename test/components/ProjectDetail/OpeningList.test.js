import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {updateProject} from 'store/projects/commands';
import {listOpenings} from 'store/openings/queries';
import {SKEWED_OPENING, SQUARE_OPENING} from '../../support/measuredOpenings';
import {
  answerDialog,
  pressButton,
  pressElement,
  renderProjectRoute,
} from '../../support/projectScreens';

const renderOpenings = (openings, project) =>
  renderProjectRoute(ROUTES.ProjectDetail, {openings, ...project});

const getRows = () => screen.getAllByTestId('opening-row');
const getShownLabels = () =>
  getRows().map(row => within(row).getByText(/^W\d$/).props.children);

async function chooseAction(rowIndex, name) {
  await pressElement(screen.getAllByLabelText('Opening actions')[rowIndex]);
  await pressButton(name);
}

async function runAccessibilityAction(rowIndex, actionName) {
  await act(async () =>
    fireEvent(getRows()[rowIndex], 'accessibilityAction', {
      nativeEvent: {actionName},
    }),
  );
}

describe('a row', () => {
  test('shows the label, badge, type and frame size', async () => {
    await renderOpenings([{...SQUARE_OPENING, room: 'Hall'}]);

    expect(getRows()[0]).toHaveTextContent('W1OKWindow · Hall1168 × 1447');
  });

  test('shows sizes in the project’s units', async () => {
    await renderOpenings([SQUARE_OPENING], {units: 'cm'});

    expect(screen.getByText('116.8 × 144.7')).toBeOnTheScreen();
  });

  test('follows a change of the clearances', async () => {
    const {store, projectId} = await renderOpenings([SQUARE_OPENING]);

    await act(() => updateProject(store, projectId, {gapSide: 0}));

    expect(screen.getByText('1198 × 1447')).toBeOnTheScreen();
  });

  test('shows the set size beside the frame', async () => {
    const windowSet = {elements: [{width: 1160, height: 1440}]};
    await renderOpenings([{...SQUARE_OPENING, windowSet}]);

    expect(getRows()[0]).toHaveTextContent(/1168 × 1447Set 1160 × 1440/);
  });

  test('counts its warnings', async () => {
    await renderOpenings([SKEWED_OPENING]);

    expect(screen.getByLabelText('1 warning')).toBeOnTheScreen();
  });

  test('shows an error instead of a size of 0 or less', async () => {
    await renderOpenings([{wTop: 1200, hLeft: 50}]);

    expect(getRows()[0]).toHaveTextContent('W1ErrorWindowNo frame fits');
  });

  test('marks a recovered opening', async () => {
    const {store} = await renderOpenings([SQUARE_OPENING]);

    await act(() =>
      store.writeChanges(() => ({
        statements: [{sql: 'UPDATE openings SET isRecovered = 1'}],
      })),
    );

    expect(getRows()[0]).toHaveTextContent(/Recovered/);
  });

  test('opens its editor', async () => {
    const {navigation, openingIds} = await renderOpenings([{}, {}]);

    await pressElement(getRows()[1]);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: ROUTES.OpeningEditor,
      params: {openingId: openingIds[1]},
    });
  });
});

describe('the menu', () => {
  test('duplicates an opening under the next label, marked as copied', async () => {
    await renderOpenings([SQUARE_OPENING]);

    await chooseAction(0, /Duplicate/);

    expect(getRows()[1]).toHaveTextContent(/W2.*1168 × 1447Copied/);
  });

  test('deletes an opening after confirmation', async () => {
    await renderOpenings([{}, {}]);

    await chooseAction(0, 'Delete');
    await answerDialog('Delete');

    expect(getShownLabels()).toEqual(['W2']);
  });

  test('moves an opening down', async () => {
    await renderOpenings([{}, {}, {}]);

    await chooseAction(0, 'Move down');

    expect(getShownLabels()).toEqual(['W2', 'W1', 'W3']);
  });
});

describe('the accessibility actions', () => {
  test('store each move', async () => {
    const {store, projectId} = await renderOpenings([{}, {}, {}]);

    await runAccessibilityAction(2, 'moveUp');
    await runAccessibilityAction(1, 'moveUp');

    const openings = await listOpenings(store, projectId);
    expect(openings.map(({label}) => label)).toEqual(['W3', 'W1', 'W2']);
  });

  test('do not move the first opening up', async () => {
    await renderOpenings([{}, {}, {}]);

    await runAccessibilityAction(0, 'moveUp');

    expect(getShownLabels()).toEqual(['W1', 'W2', 'W3']);
  });

  test('restore the order when the write fails', async () => {
    const {services} = await renderOpenings([{}, {}]);
    services.disk.setFull(true);

    await runAccessibilityAction(0, 'moveDown');

    expect(getShownLabels()).toEqual(['W1', 'W2']);
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});
