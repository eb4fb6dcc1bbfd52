import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button} from 'common/Button/Button';
import {Header} from 'common/Header/Header';
import {useDiscardGuard} from 'hooks/useDiscardGuard';
import {renderWithProviders} from '../support/renderApp';

function GuardedForm() {
  const navigation = useNavigation();
  const {params} = useRoute();
  const allowLeave = useDiscardGuard(Boolean(params?.isDirty));

  function saveForm() {
    allowLeave();
    navigation.goBack();
  }

  return (
    <Header>
      <Button label="Save" onPress={saveForm} />
    </Header>
  );
}

/** Pushes a second form, so that there is a screen to go back to. */
async function openForm(isDirty) {
  const {navigation} = await renderWithProviders(<GuardedForm />);
  act(() => navigation.dispatch(StackActions.push('Test', {isDirty})));
  return navigation;
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

test('an unchanged form closes without a question', async () => {
  const navigation = await openForm(false);

  await pressButton('Back');

  expect(navigation.canGoBack()).toBe(false);
});

test.each([
  ['Keep editing', true],
  ['Discard', false],
])('after "%s", the changed form is open: %s', async (name, isOpen) => {
  const navigation = await openForm(true);

  await pressButton('Back');
  await pressButton(name);

  expect(navigation.canGoBack()).toBe(isOpen);
});

test('a saved form closes without a question', async () => {
  const navigation = await openForm(true);

  await pressButton('Save');

  expect(navigation.canGoBack()).toBe(false);
});
