import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {ROUTES} from 'navigation/routes';
import {
  answerDialog,
  pressButton,
  pressElement,
  renderProjectRoute,
} from '../../support/projectScreens';

const queryDeleteButton = () => screen.queryByRole('button', {name: 'Delete'});
const finishSlide = () => act(async () => jest.advanceTimersByTime(250));

async function swipeCard({translationX, velocityX = 0}) {
  const result = await renderProjectRoute(ROUTES.ProjectList);
  await act(async () => {
    fireGestureHandler(getByGestureTestId('card-swipe'), [
      {state: State.BEGAN},
      {state: State.ACTIVE, translationX: 0},
      {state: State.ACTIVE, translationX},
      {state: State.END, translationX, velocityX},
    ]);
  });
  await finishSlide();
  return result;
}

jest.useFakeTimers();

test.each([
  ['a long swipe reveals', {translationX: -140}, true],
  ['a short, fast swipe reveals', {translationX: -30, velocityX: -900}, true],
  ['a short, slow swipe hides', {translationX: -30}, false],
  ['a swipe to the right hides', {translationX: 140}, false],
])('%s Delete', async (_, swipe, isRevealed) => {
  await swipeCard(swipe);

  expect(queryDeleteButton() !== null).toBe(isRevealed);
});

test('a press on a swiped card closes it and opens no project', async () => {
  const {navigation} = await swipeCard({translationX: -140});

  await pressElement(screen.getByTestId('project-card'));
  await finishSlide();

  expect(queryDeleteButton()).toBeNull();
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.ProjectList);
});

test('the revealed button deletes the project after confirmation', async () => {
  await swipeCard({translationX: -140});

  await pressButton('Delete');
  await answerDialog('Delete');

  expect(screen.queryByTestId('project-card')).toBeNull();
});
