import { useEffect, useRef } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useStyles } from '../../styles/AdvisorStyles';
import { EmptyState } from '../common';
import { Message } from './Message';

function listTurnMessages(turn) {
  if (!turn) return [];
  const question = { id: turn.id, role: 'user', content: turn.text };
  return turn.errorCode
    ? [question]
    : [question, { id: `${turn.id}-reply`, role: 'assistant', content: turn.reply }];
}

export function Conversation({ history, turn }) {
  const styles = useStyles();
  const { t } = useLocale();
  const listRef = useRef(null);
  const messages = [...history, ...listTurnMessages(turn)].reverse();
  const turnId = turn?.id;

  useEffect(() => {
    if (turnId) listRef.current.scrollToOffset({ offset: 0 });
  }, [turnId]);

  if (messages.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.messages}>
        <EmptyState
          icon="chatbubbles-outline"
          title={t('advisor.emptyTitle')}
          message={t('advisor.emptyMessage')}
        />
      </ScrollView>
    );
  }
  // An inverted list stays at the newest message while a reply grows or the keyboard opens.
  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={messages}
      renderItem={({ item }) => <Message message={item} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.messages, styles.invertedMessages]}
    />
  );
}
