import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { AppScopeContext } from '../../hooks/useScope';
import { THEMES } from '../../styles/theme';
import { ThemeContext } from '../../styles/themeContext';

export function AppProviders({ scope, children }) {
  const themePreference = useStore(scope.preferenceStore, ({ theme }) => theme);
  const systemScheme = useColorScheme();
  const theme = THEMES[themePreference] ?? THEMES[systemScheme] ?? THEMES.light;

  useEffect(() => {
    onlineManager.setEventListener(scope.services.network.subscribe);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [scope]);

  return (
    <AppScopeContext value={scope}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </AppScopeContext>
  );
}
