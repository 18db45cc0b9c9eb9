import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { patchAccount } from '../api/account';
import { useAccount, useAccountRequest } from './useAccount';
import { useBackgroundTask } from './useBackgroundTask';
import { useServices } from './useScope';

/** Requests push permission, keeps the account's push token in step with it, and returns it. */
export function usePushPermission() {
  const { push } = useServices();
  const { pushToken: registeredToken } = useAccount();
  const sendAccountRequest = useAccountRequest();
  const { data: permission } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.requestPermission(),
    networkMode: 'always',
    staleTime: Infinity,
    // The user may have changed the permission in the device's settings.
    refetchOnWindowFocus: 'always',
    meta: { isTransient: true },
  });

  useBackgroundTask(
    useCallback(async () => {
      if (!permission) return;
      const pushToken = permission === 'granted' ? await push.getToken() : null;
      if (pushToken !== registeredToken) await sendAccountRequest(patchAccount, { pushToken });
    }, [permission, push, registeredToken, sendAccountRequest]),
  );

  return permission;
}
