export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** Returns a function that yields id-1, id-2 and so on. */
export function createIdSequence() {
  let idCount = 0;
  return () => `id-${(idCount += 1)}`;
}
