const STORAGE_KEY = 'preferences';

async function readValues(storage) {
  try {
    return {...JSON.parse(await storage.getItem(STORAGE_KEY))};
  } catch {
    return {};
  }
}

/**
 * Reads all preferences into memory, for `usePreference`. They are conveniences:
 * a failed read gives the defaults, and a failed write lasts until the app closes.
 */
export async function loadPreferences(storage) {
  const values = await readValues(storage);
  const subscribers = new Set();

  return {
    getValue: key => values[key],

    setValue(key, value) {
      values[key] = value;
      subscribers.forEach(subscriber => subscriber());
      storage.setItem(STORAGE_KEY, JSON.stringify(values)).catch(() => {});
    },

    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
  };
}
