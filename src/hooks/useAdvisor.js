import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { getAdvisorMessages } from '../api/advisor';
import { useApiQuery } from './useApi';
import { useAccountScope, useServices } from './useScope';

// Longer than the server's own timeouts: no frame for this long means a half-open connection.
const FRAME_TIMEOUT_MS = 90_000;

/**
 * The advisor's history and connection. `turn` is the question in progress,
 * `{id, text, programmeId, reply, errorCode}`, until the history holds it.
 */
export function useAdvisor() {
  const { socket, queryClient } = useAccountScope();
  const { createId } = useServices();
  const history = useApiQuery(['advisorMessages'], getAdvisorMessages);
  const { status } = useStore(socket.statusStore);
  const [turn, setTurn] = useState(null);

  const reloadQuery = (name) => queryClient.invalidateQueries({ queryKey: [name] });
  const failTurn = (errorCode) =>
    setTurn((current) => current && { errorCode, ...current, reply: '' });

  function completeTurn({ quotaLeft, messages }) {
    const isOtherMessage = ({ id }) => !messages.some((message) => message.id === id);
    queryClient.setQueryData(['advisorMessages'], (data) => ({
      ...data,
      quotaLeft,
      items: [...data.items.filter(isOtherMessage), ...messages],
    }));
    ['advisorMessages', 'account', 'entitlements'].forEach(reloadQuery);
  }

  const handleFrame = useEffectEvent((frame) => {
    switch (frame.type) {
      case 'advisor.delta':
        return setTurn((current) => current && { ...current, reply: current.reply + frame.text });
      case 'advisor.done':
        return completeTurn(frame);
      case 'advisor.error':
        failTurn(frame.code);
        return reloadQuery('advisorMessages');
      case 'socket.closed':
        return failTurn('network');
      case 'auth.ok':
        return reloadQuery('advisorMessages');
    }
  });
  useEffect(() => socket.subscribe((frame) => handleFrame(frame)), [socket]);

  const openTurn = history.data?.items.some(({ id }) => id === turn?.id) ? null : turn;
  const isStreaming = openTurn !== null && !openTurn.errorCode;
  useEffect(() => {
    if (!isStreaming) return undefined;
    const timer = setTimeout(socket.scheduleReconnect, FRAME_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStreaming, turn, socket]);

  function sendQuestion({ text, programmeId, id = createId() }) {
    setTurn({ id, text, programmeId, reply: '' });
    if (!socket.sendFrame({ type: 'advisor.send', text, programmeId, messageId: id }))
      failTurn('network');
  }

  return {
    history,
    status,
    turn: openTurn,
    isStreaming,
    sendQuestion,
    // The same id lets the server return an answer that it already charged.
    retryTurn: () => sendQuestion(turn),
  };
}

export function useAdvisorNotice() {
  const { noticeStore } = useAccountScope();
  return {
    hasSeenNotice: useStore(noticeStore).hasSeenAdvisorNotice,
    acceptNotice: () => noticeStore.setState({ hasSeenAdvisorNotice: true }),
  };
}
