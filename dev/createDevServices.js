import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceServices } from '../src/services/deviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { devSettings } from './devSettings';
import { createFakeBilling } from './fakes/billing';
import { createFakeCallRoom } from './fakes/callRoom';
import { createFakeGoogleSignIn } from './fakes/googleSignIn';
import { createFakePush } from './fakes/push';
import { TestLogins } from './TestLogins';

const API_PORT = 8000;

export function createDevServices() {
  const services = {
    ...deviceServices,
    googleSignIn: createFakeGoogleSignIn(() => devSettings.getState().googleEmail),
    billing: createFakeBilling(deviceServices, () => devSettings.getState().purchase),
    push: createFakePush(() => devSettings.getState().push),
    callRoom: createFakeCallRoom(() => devSettings.getState().call),
    SignInFooter: TestLogins,
  };
  if (Platform.OS === 'web') return { ...services, ...createBrowserServices(services, API_PORT) };

  // The API runs on the computer from which the phone loaded the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return { ...services, apiUrl: `http://${hostname}:${API_PORT}` };
}
