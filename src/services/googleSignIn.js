import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';

import { AppError } from '../domain/errors';

async function presentAccountPicker({ webClientId, iosClientId }) {
  if (!webClientId) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is not set.');
  GoogleOneTapSignIn.configure({ webClientId, iosClientId });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(response)) return null;
  if (!isSuccessResponse(response)) throw new Error(`Google sign-in returned ${response.type}.`);
  // Rota keeps its own session, so Google's is not left on the device.
  await GoogleOneTapSignIn.signOut();
  return { idToken: response.data.idToken, email: response.data.user.email };
}

export function createGoogleSignIn(clientIds) {
  return {
    /** Returns `{idToken, email}` of the account that the user picks, or null if they cancel. */
    requestIdentity: () =>
      presentAccountPicker(clientIds).catch(({ message }) => {
        throw new AppError('google_unavailable', message);
      }),
  };
}
