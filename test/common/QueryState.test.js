import {act, fireEvent, screen} from '@testing-library/react-native';
import {ActivityIndicator} from 'react-native';
import {QueryState} from 'common/QueryState/QueryState';
import {renderWithProviders} from '../support/renderApp';

jest.useFakeTimers();

test('a pending query tells screen readers that it is loading', async () => {
  await renderWithProviders(<QueryState query={{isLoading: true}} />);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('the spinner appears only once a query is slow', async () => {
  await renderWithProviders(<QueryState query={{isLoading: true}} />);
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.UNSAFE_queryByType(ActivityIndicator)).not.toBeNull();
});

test('a failed query reloads on Retry', async () => {
  const query = {error: new Error('I/O error'), reload: jest.fn()};
  await renderWithProviders(<QueryState query={query} />);

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(query.reload).toHaveBeenCalledTimes(1);
});

test('a query without a result says that the record is gone', async () => {
  await renderWithProviders(<QueryState query={{data: null}} />);

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});
