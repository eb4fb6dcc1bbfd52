import {act, fireEvent, screen} from '@testing-library/react-native';
import {ROUTES} from 'navigation/routes';
import {listOpenings} from 'store/openings/queries';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {createTestServices} from '../../support/createTestServices';
import {renderRoute} from '../../support/renderApp';

/** Opens the editor on `opening`, or without it on a new one after `openings`. */
export async function renderEditor({
  opening,
  openings = [],
  project,
  params,
} = {}) {
  const services = createTestServices();
  const [{projectId, openingIds}] = await seedProjects(services, [
    {
      name: 'Flat 4B',
      ...project,
      openings: opening ? [opening, ...openings] : openings,
    },
  ]);
  const openingId = opening && openingIds[0];
  const app = await renderRoute(
    ROUTES.OpeningEditor,
    {projectId, openingId, ...params},
    {services},
  );
  await screen.findByLabelText('Width top');
  const getOpenings = () => listOpenings(app.store, projectId);
  return {...app, projectId, openingId, getOpenings};
}

export const getField = name => screen.getByLabelText(name);

export const focusField = name =>
  act(async () => fireEvent(getField(name), 'focus'));

export async function fireReading(name, text) {
  await focusField(name);
  await act(async () =>
    fireEvent(getField(name), 'submitEditing', {nativeEvent: {text}}),
  );
}

export const typeText = (name, text) =>
  act(async () => fireEvent.changeText(getField(name), text));

export const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, {name})));
