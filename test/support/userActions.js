import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses the control, and waits for the promises that the press starts. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Replaces the field's text, and waits for its validation. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
