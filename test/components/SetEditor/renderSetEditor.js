import {act, fireEvent, screen} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {getWindowSet} from 'store/windowSets/queries';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {createTestServices} from '../../support/createTestServices';
import {renderRoute} from '../../support/renderApp';

export const WINDOW = {kind: 'fixed', width: 800, height: 1400};
export const DOOR = {kind: 'door', width: 900, height: 2100};

// The recommended frame is 1712 × 2108.
export const MEASURED_OPENING = {label: 'B1', wTop: 1742, hLeft: 2158};

/** Opens the editor on the first opening, which has a set if `elements` is given. */
export async function renderSetEditor({
  elements,
  opening = MEASURED_OPENING,
  otherOpenings = [],
  project,
  hasOpeningParam = true,
} = {}) {
  const services = createTestServices();
  const openings = [
    {...opening, windowSet: elements && {elements}},
    ...otherOpenings,
  ];
  const [{projectId, openingIds}] = await seedProjects(services, [
    {name: 'Flat 4B', openings, ...project},
  ]);
  const openingId = hasOpeningParam ? openingIds[0] : undefined;
  const {store, navigation} = await renderRoute(
    ROUTES.SetEditor,
    {projectId, openingId},
    {services},
  );
  return {
    services,
    store,
    projectId,
    getRouteName: () => navigation.getCurrentRoute().name,
    getStoredSet: (index = 0) => getWindowSet(store, openingIds[index]),
  };
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, {name});
  return act(async () => {
    fireEvent.press(control);
  });
}

export const pressButton = name => pressControl('button', name);

export function typeText(fieldName, text) {
  const input = screen.getByLabelText(fieldName);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
}

export async function enterReading(fieldName, text) {
  typeText(fieldName, text);
  await act(async () => {
    fireEvent(screen.getByLabelText(fieldName), 'submitEditing', {
      nativeEvent: {text},
    });
  });
}

export function getShownValue(fieldName) {
  return screen.getByLabelText(fieldName).props.placeholder;
}
