import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { AccountScopeContext, useAppScope } from '../../hooks/useScope';
import { openAccountScope } from '../../store/accountScope';
import { useTheme } from '../../styles/themeContext';

/** Renders `children` once the account's cache has been read from the device. */
export function AccountProvider({ session, children }) {
  const appScope = useAppScope();
  const { colors } = useTheme();
  const [scope, setScope] = useState(null);

  useEffect(() => {
    openAccountScope(appScope, session).then(setScope);
  }, [appScope, session]);

  useEffect(() => scope?.writeQueue.startSending(), [scope]);

  if (!scope) return <View style={{ flex: 1, backgroundColor: colors.headerStart }} />;
  return (
    <AccountScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </AccountScopeContext>
  );
}
