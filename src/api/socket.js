import { createStore } from 'zustand';

const CLOSE_UNAUTHORIZED = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * The account's WebSocket. It is connected while it has a subscriber, and reconnects with
 * exponential backoff. Subscribers receive the server's frames, including `auth.ok` after each
 * connection, and a local `socket.closed` frame after each disconnection.
 */
export function createSocketClient({ apiUrl, WebSocket, network }, { token, onUnauthorized }) {
  const statusStore = createStore(() => ({ status: 'connecting' }));
  const listeners = new Set();
  let socket = null;
  let timer;
  let failureCount = 0;
  let unsubscribeFromNetwork;

  function emitFrame(frame) {
    listeners.forEach((listener) => listener(frame));
  }

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function markOffline() {
    closeSocket();
    statusStore.setState({ status: 'offline' });
    emitFrame({ type: 'socket.closed' });
  }

  function scheduleReconnect() {
    markOffline();
    const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the reconnections that follow a server restart.
    timer = setTimeout(openSocket, delay * (0.5 + Math.random() / 2));
  }

  function handleMessage({ data }) {
    const frame = JSON.parse(data);
    if (frame.type === 'auth.ok') {
      clearTimeout(timer);
      failureCount = 0;
      statusStore.setState({ status: 'open' });
    }
    emitFrame(frame);
  }

  function openSocket() {
    closeSocket();
    timer = setTimeout(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) =>
      code === CLOSE_UNAUTHORIZED ? onUnauthorized() : scheduleReconnect();
  }

  function handleNetworkChange(isOnline) {
    if (!isOnline) markOffline();
    else if (!socket) openSocket();
  }

  function subscribe(listener) {
    listeners.add(listener);
    if (listeners.size === 1) {
      openSocket();
      unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
    }
    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      unsubscribeFromNetwork();
      closeSocket();
      statusStore.setState({ status: 'connecting' });
    };
  }

  /** Sends `frame` if the socket is open, and returns whether it was. */
  function sendFrame(frame) {
    const isOpen = statusStore.getState().status === 'open';
    if (isOpen) socket.send(JSON.stringify(frame));
    return isOpen;
  }

  return { statusStore, subscribe, sendFrame, scheduleReconnect };
}
