import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export function createPreferences() {
  const storage = createAsyncStorage('preferences');

  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
  };
}
