import { unavailableBilling } from './billing';
import { deviceServices } from './deviceServices';
import { createGoogleSignIn } from './googleSignIn';
import { nativeCallRoom } from './nativeCallRoom';
import { unavailablePush } from './push';

/**
 * Everything through which the app reaches the device or the network. Two members are optional:
 * `httpAdapter` replaces axios's transport, and `SignInFooter` is rendered under the sign-in form.
 *
 * @typedef {ReturnType<typeof createServices>} Services
 */
export function createServices() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');

  return {
    ...deviceServices,
    apiUrl: apiUrl.replace(/\/$/, ''),
    googleSignIn: createGoogleSignIn({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    billing: unavailableBilling,
    push: unavailablePush,
    callRoom: nativeCallRoom,
  };
}
