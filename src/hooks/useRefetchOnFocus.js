import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccountScope } from './useScope';

/** Reloads stale queries when the screen gains focus. Tab screens stay mounted, so they need it. */
export function useRefetchOnFocus() {
  const { queryClient } = useAccountScope();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );
}
