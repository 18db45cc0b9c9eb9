import { Component } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useAppScope } from '../../hooks/useScope';
import { createAccountStorage } from '../../store/accountStorage';
import { QUERY_KEY_PREFIX } from '../../store/queryCache';
import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';
import { Button, EmptyState, Stack } from '../common';

function RecoveryView({ onRestart }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { services, authStore } = useAppScope();
  const { session } = authStore.getState();

  async function clearCacheAndRestart() {
    await createAccountStorage(services.storage, session.userId).removeByPrefix(QUERY_KEY_PREFIX);
    onRestart();
  }

  return (
    <Stack
      grow
      justify="center"
      style={{ padding: SPACING.lg, backgroundColor: colors.background }}
    >
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
      {session && (
        <Button variant="link" label={t('crash.clearCache')} onPress={clearCacheAndRestart} />
      )}
    </Stack>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryView onRestart={() => this.setState({ hasError: false })} />;
  }
}
