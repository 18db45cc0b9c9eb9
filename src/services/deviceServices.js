import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';

import { LANGUAGES } from '../i18n/createI18n';
import { DatePicker } from './DatePicker';
import { pickDocument } from './documentPicker';
import { sharing } from './sharing';

function getDeviceLanguage() {
  const languages = getLocales().map(({ languageCode }) => languageCode);
  return languages.find((language) => LANGUAGES.includes(language)) ?? LANGUAGES[0];
}

/** Returns the function that lets the screen sleep again. */
function keepScreenAwake() {
  activateKeepAwakeAsync();
  return () => {
    deactivateKeepAwake();
  };
}

/** The services that need no vendor account and no configuration. */
export const deviceServices = {
  storage: AsyncStorage,
  secureStore: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  network: {
    subscribe: (listener) =>
      addNetworkListener(({ isConnected }) => listener(isConnected !== false)),
  },
  haptics: {
    playSelection: Haptics.selectionAsync,
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
  WebSocket,
  DatePicker,
  sharing,
  pickDocument,
  keepScreenAwake,
  getDeviceLanguage,
  createId: randomUUID,
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
