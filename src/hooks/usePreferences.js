import { useStore } from 'zustand';

import { useAppScope } from './useScope';

/** The device's `language` and `theme`. Each is "system" until the user chooses. */
export function usePreferences() {
  const { preferenceStore } = useAppScope();
  return { ...useStore(preferenceStore), updatePreferences: preferenceStore.setState };
}
