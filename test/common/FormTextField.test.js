import {zodResolver} from '@hookform/resolvers/zod';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {AccessibilityInfo} from 'react-native';
import {FormTextField} from 'common/TextField/FormTextField';
import {projectSchema} from 'domain/schemas';
import {renderWithProviders} from '../support/renderApp';

const resolver = zodResolver(projectSchema.pick({name: true}));

function NameForm() {
  const {control} = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: {name: 'Flat 4B'},
  });
  return <FormTextField control={control} name="name" label="Name" />;
}

beforeEach(() => renderWithProviders(<NameForm />));

test('shows the translated limit and keeps the typed text', async () => {
  const longName = 'x'.repeat(81);

  fireEvent.changeText(screen.getByLabelText('Name'), longName);

  expect(
    await screen.findByText('Use at most 80 characters'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(longName);
});

test('announces the error', async () => {
  fireEvent.changeText(screen.getByLabelText('Name'), '');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Fill in this field',
    ),
  );
});
