import { useCallback } from 'react';

import { patchAccount, postActivity } from '../api/account';
import { useAccountRequest } from './useAccount';
import { useBackgroundTask } from './useBackgroundTask';
import { useLocale } from './useLocale';

/** Reports each opening of the app for the streak, and the language in which to send e-mail. */
export function useAccountSync() {
  const sendAccountRequest = useAccountRequest();
  const { language } = useLocale();

  useBackgroundTask(
    useCallback(async () => {
      const account = await sendAccountRequest(postActivity);
      if (account.language !== language) await sendAccountRequest(patchAccount, { language });
    }, [sendAccountRequest, language]),
  );
}
