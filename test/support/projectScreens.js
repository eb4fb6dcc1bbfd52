import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {seedProjects} from '../../dev/samples/seedProjects';
import {createTestServices} from './createTestServices';
import {renderRoute} from './renderApp';

/** Seeds one project, "Flat 4B" by default, and opens `routeName` on it. */
export async function renderProjectRoute(routeName, project) {
  const services = createTestServices();
  const [ids] = await seedProjects(services, [{name: 'Flat 4B', ...project}]);
  const params = {projectId: ids.projectId};
  return {...ids, ...(await renderRoute(routeName, params, {services}))};
}

/** Presses `element` and lets the writes and queries that follow finish. */
export async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export const pressButton = name =>
  pressElement(screen.getByRole('button', {name}));

export const pressRadio = name =>
  pressElement(screen.getByRole('radio', {name}));

/** Presses a button of the open confirmation dialog. */
export function answerDialog(name) {
  const dialog = screen.UNSAFE_getAllByProps({role: 'alertdialog'}).at(-1);
  return pressElement(within(dialog).getByRole('button', {name}));
}
