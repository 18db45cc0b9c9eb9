import { useCallback } from 'react';

import { deleteAccount, getAccount, getAccountExport, patchAccount } from '../api/account';
import { revokeToken } from '../api/auth';
import { useAction } from './useAction';
import { useApiAction, useApiQuery } from './useApi';
import { useAccountScope, useServices } from './useScope';

export function useAccountQuery() {
  return useApiQuery(['account'], getAccount);
}

/** Returns the account. It is loaded before any signed-in screen is mounted. */
export function useAccount() {
  return useAccountQuery().data;
}

/** Returns a function that calls an endpoint whose response is the account, and caches it. */
export function useAccountRequest() {
  const { http, queryClient } = useAccountScope();
  return useCallback(
    async (request, argument) =>
      queryClient.setQueryData(['account'], await request(http, argument)),
    [http, queryClient],
  );
}

/** `dependentQueryNames` are the queries whose responses depend on the changed properties. */
export function useUpdateAccount(dependentQueryNames = []) {
  const sendAccountRequest = useAccountRequest();
  return useApiAction(
    (_, changes) => sendAccountRequest(patchAccount, changes),
    dependentQueryNames,
  );
}

export function useExportAccount() {
  const { http } = useAccountScope();
  const { sharing } = useServices();
  return useAction(async () => sharing.shareJson('rota-data.json', await getAccountExport(http)));
}

export function useSignOut() {
  const { http, clearSession } = useAccountScope();
  return useAction(async () => {
    // Sign-out must work offline. The device then discards its only copy of the token.
    await revokeToken(http).catch(() => {});
    await clearSession();
  });
}

export function useDeleteAccount() {
  const { http, clearSession } = useAccountScope();
  return useAction(() => deleteAccount(http).then(clearSession), { isErrorInline: true });
}
