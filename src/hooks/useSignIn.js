import { useStore } from 'zustand';

import { exchangeGoogleToken, requestCode, verifyCode } from '../api/auth';
import { useAction } from './useAction';
import { useLocale } from './useLocale';
import { useAppScope } from './useScope';

export function useAuthState() {
  return useStore(useAppScope().authStore);
}

/** `onCodeSent` receives `{email, idToken}`, where `idToken` is a Google token awaiting the code. */
export function useSignIn({ onCodeSent }) {
  const { services, authStore, anonymousHttp } = useAppScope();
  const { language } = useLocale();
  const startSession = (session) => authStore.setState({ session, hasExpired: false });

  async function sendCode({ email, idToken }) {
    await requestCode(anonymousHttp, { email, language });
    onCodeSent({ email, idToken });
  }

  async function signInWithGoogle() {
    const identity = await services.googleSignIn.requestIdentity();
    if (!identity) return;
    try {
      startSession(await exchangeGoogleToken(anonymousHttp, identity.idToken));
    } catch (error) {
      if (error.code !== 'email_code_required') throw error;
      await sendCode(identity);
    }
  }

  return {
    codeRequest: useAction(sendCode),
    codeVerification: useAction(async (body) =>
      startSession(await verifyCode(anonymousHttp, body)),
    ),
    googleSignIn: useAction(signInWithGoogle),
  };
}
