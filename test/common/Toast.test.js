import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {showErrorToast, showToast} from 'common/Toast/showToast';
import {renderWithProviders} from '../support/renderApp';

beforeEach(() => renderWithProviders(null));

test('a toast is announced', () => {
  act(() => showToast('Project deleted'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Project deleted',
  );
});

test('Retry calls onRetry and removes the toast', () => {
  const onRetry = jest.fn();
  act(() => showErrorToast(new Error('I/O error'), {onRetry}));

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(onRetry).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/did not work/)).toBeNull();
});
