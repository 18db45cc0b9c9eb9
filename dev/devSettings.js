import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The behaviours that each fake offers. The first is the default. */
export const DEV_SETTING_OPTIONS = {
  purchase: ['success', 'refusal', 'timeout', 'cancelled', 'pending', 'unavailable'],
  push: ['granted', 'denied', 'unavailable'],
  call: ['connected', 'waiting', 'reconnecting', 'denied', 'no_show', 'finished', 'webrtc'],
};

const defaults = Object.fromEntries(
  Object.entries(DEV_SETTING_OPTIONS).map(([name, options]) => [name, options[0]]),
);

export const devSettings = createStore(
  persist(() => ({ ...defaults, googleEmail: 'rota.test.login@gmail.com' }), {
    name: 'dev.settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
