import { useEffect } from 'react';

import { getEntitlements } from '../api/entitlements';
import { useApiQuery } from './useApi';
import { useHasPassed } from './useNow';

/** Queries the entitlements. `hasPass` becomes false at expiry, also on a cached response. */
export function useEntitlements() {
  const query = useApiQuery(['entitlements'], getEntitlements);
  const hasExpired = useHasPassed(query.data?.passExpiresAt);
  return { ...query, hasPass: Boolean(query.data?.hasPass) && !hasExpired };
}

/** Queries content that needs an active pass. Without one, `isLocked` is true and there is no data. */
export function usePassQuery(queryKey, request, options) {
  const entitlements = useEntitlements();
  const query = useApiQuery(queryKey, request, { enabled: entitlements.hasPass, ...options });
  const isRefused = query.error?.code === 'pass_required';
  const refetchEntitlements = entitlements.refetch;

  useEffect(() => {
    if (isRefused) refetchEntitlements();
  }, [isRefused, refetchEntitlements]);

  if (!entitlements.data) return { ...entitlements, isLocked: false };
  if (!entitlements.hasPass || isRefused)
    return { ...entitlements, data: undefined, isLocked: true };
  return { ...query, isLocked: false };
}
