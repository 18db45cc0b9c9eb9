import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AdvisorNotice } from '../components/advisor/AdvisorNotice';
import { Composer } from '../components/advisor/Composer';
import { Conversation } from '../components/advisor/Conversation';
import { Helplines } from '../components/advisor/Helplines';
import { Banner, Button, QueryView, ScreenFrame, Sheet, Stack, Text } from '../components/common';
import { useAdvisor, useAdvisorNotice } from '../hooks/useAdvisor';
import { useLocale } from '../hooks/useLocale';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { useToggle } from '../hooks/useToggle';
import { useStyles } from '../styles/AdvisorStyles';

export function AdvisorScreen({ navigation, route }) {
  const styles = useStyles();
  const { t, describeError } = useLocale();
  const { history, status, turn, isStreaming, sendQuestion, retryTurn } = useAdvisor();
  const { hasSeenNotice, acceptNotice } = useAdvisorNotice();
  const helpSheet = useToggle();
  useRefetchOnFocus();

  /** Returns the props of the banner that says why no question can be sent, or null. */
  function getBlockingBanner() {
    if (status === 'offline') {
      return {
        icon: 'cloud-offline-outline',
        title: t('state.offline'),
        message: t('advisor.offline'),
      };
    }
    if (history.data?.isAvailable === false) return { message: t('errors.advisor_unavailable') };
    if (history.data?.quotaLeft !== 0) return null;
    return {
      icon: 'lock-closed-outline',
      message: t('errors.quota'),
      actions: [{ label: t('store.open'), onPress: () => navigation.navigate('Store') }],
    };
  }

  const blockingBanner = getBlockingBanner();
  return (
    <ScreenFrame
      isRoot
      title={t('tabs.Advisor')}
      subtitle={history.data && t('advisor.left', { count: history.data.quotaLeft })}
      actions={
        <Button
          variant="header"
          isCompact
          icon="heart-outline"
          label={t('help.button')}
          onPress={helpSheet.open}
        />
      }
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {hasSeenNotice ? (
          <Stack grow style={!history.data && styles.messages}>
            <QueryView
              queries={[history]}
              inlineTitle={t('advisor.history')}
              skeleton={{ cardCount: 2 }}
            >
              {({ items }) => <Conversation history={items} turn={turn} />}
            </QueryView>
          </Stack>
        ) : (
          <AdvisorNotice onAccept={acceptNotice} />
        )}
        <View style={styles.composer}>
          {blockingBanner && <Banner tone="warning" {...blockingBanner} />}
          {!blockingBanner && turn?.errorCode && (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              message={describeError({ code: turn.errorCode })}
              actions={[{ label: t('common.retry'), onPress: retryTurn }]}
            />
          )}
          {hasSeenNotice && (
            <Composer
              key={route.params?.requestedAt}
              draft={route.params?.draft}
              isDisabled={blockingBanner !== null || status !== 'open' || !history.data}
              isStreaming={isStreaming}
              onSend={sendQuestion}
            />
          )}
        </View>
      </KeyboardAvoidingView>
      {helpSheet.isOpen && (
        <Sheet title={t('help.title')} onClose={helpSheet.close}>
          <Text>{t('help.message')}</Text>
          <Helplines />
        </Sheet>
      )}
    </ScreenFrame>
  );
}
