import {createPreferences} from 'services/preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('resolves null for a key that was never set', async () => {
  expect(await createPreferences().getItem('laserMode')).toBeNull();
});

test('reads a value that an earlier instance stored', async () => {
  await createPreferences().setItem('statusFilter', 'closed');

  expect(await createPreferences().getItem('statusFilter')).toBe('closed');
});
