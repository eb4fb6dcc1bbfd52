import {StackActions, useRoute} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Button} from 'common/Button/Button';
import {Header} from 'common/Header/Header';
import {useDiscardGuard} from 'hooks/useDiscardGuard';
import {renderWithProviders} from '../support/renderApp';

function GuardedForm({write}) {
  const {params} = useRoute();
  const leaveScreen = useDiscardGuard(Boolean(params?.isDirty));

  async function saveForm() {
    await write();
    leaveScreen();
  }

  return (
    <Header>
      <Button label="Save" onPress={saveForm} />
    </Header>
  );
}

/** Opens the form as the third screen, so that a second Back would show. */
async function openForm({isDirty, write = () => {}}) {
  const {navigation} = await renderWithProviders(<GuardedForm write={write} />);
  act(() => navigation.dispatch(StackActions.push('Test')));
  act(() => navigation.dispatch(StackActions.push('Test', {isDirty})));
  return {getScreenCount: () => navigation.getRootState().routes.length};
}

function createPendingWrite() {
  let resolveWrite;
  const promise = new Promise(resolve => {
    resolveWrite = resolve;
  });
  return {
    write: () => promise,
    finishWrite: () => act(async () => resolveWrite()),
  };
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

test('an unchanged form closes without a question', async () => {
  const {getScreenCount} = await openForm({isDirty: false});

  await pressButton('Back');

  expect(getScreenCount()).toBe(2);
});

test.each([
  ['Keep editing', true],
  ['Discard', false],
])('after "%s", the changed form is open: %s', async (name, isOpen) => {
  const {getScreenCount} = await openForm({isDirty: true});

  await pressButton('Back');
  await pressButton(name);

  expect(getScreenCount() === 3).toBe(isOpen);
});

test('a saved form closes without a question', async () => {
  const {getScreenCount} = await openForm({isDirty: true});

  await pressButton('Save');

  expect(getScreenCount()).toBe(2);
});

test('a save that ends after Back closes no other screen', async () => {
  const {write, finishWrite} = createPendingWrite();
  const {getScreenCount} = await openForm({isDirty: false, write});
  await pressButton('Save');
  await pressButton('Back');

  await finishWrite();

  expect(getScreenCount()).toBe(2);
});

test('Discard after the save has closed the form closes no other screen', async () => {
  const {write, finishWrite} = createPendingWrite();
  const {getScreenCount} = await openForm({isDirty: true, write});
  await pressButton('Save');
  await pressButton('Back');
  await finishWrite();

  await pressButton('Discard');

  expect(getScreenCount()).toBe(2);
});
