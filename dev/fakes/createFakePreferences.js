export function createFakePreferences({disk, initialItems = {}, onChange}) {
  const items = new Map(Object.entries(initialItems));

  return {
    getItem: async key => items.get(key) ?? null,

    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new Error(`value of ${key} must be a string: ${value}`);
      }
      if (disk.isFull()) {
        throw new Error('database or disk is full');
      }
      items.set(key, value);
      onChange?.(Object.fromEntries(items));
    },
  };
}
