import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Raising this version requires a `migrate` option, or zustand discards the stored state.
const FORMAT_VERSION = 1;

/** Returns a zustand store that is saved under `name`, after loading its saved state. */
export async function openPersistedStore(storage, name, initialState) {
  const store = createStore(
    persist(() => initialState, {
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
