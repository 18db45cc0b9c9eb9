import { AppError } from '../domain/errors';
import { openPeerLink } from './peerLink';

const REJOIN_DELAY_MS = 2000;
const JOIN_TIMEOUT_MS = 8000;
const FINAL_ERROR_CODES = ['call_not_found', 'call_replaced', 'calls_unavailable'];

/** `status` is connecting, denied, waiting, connected, reconnecting, ended or failed. */
export const INITIAL_CALL_STATE = {
  status: 'connecting',
  endReason: null,
  errorCode: null,
  isMuted: false,
  facingMode: null,
  cameraStream: null,
  remoteStream: null,
  isRemoteCameraOn: false,
};

function stopStream(stream) {
  stream?.getTracks().forEach((track) => track.stop());
  // react-native-webrtc frees the capture device only on release().
  stream?.release?.();
}

function joinRoom(webrtc, { socket, roomId, onChange }) {
  let state = INITIAL_CALL_STATE;
  let microphoneStream, joinedFrame, link, negotiationId, rejoinTimer, unsubscribe;
  let hasLeft = false;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange(state);
  }

  function sendJoin() {
    clearTimeout(rejoinTimer);
    // An unanswered join means a half-open socket, as after a change from Wi-Fi to mobile data.
    if (socket.sendFrame({ type: 'call.join', roomId }))
      rejoinTimer = setTimeout(socket.scheduleReconnect, JOIN_TIMEOUT_MS);
  }

  const sendSignal = (id, data) =>
    socket.sendFrame({ type: 'call.signal', negotiationId: id, data });
  const announceCamera = () =>
    link && sendSignal(negotiationId, { isCameraOn: state.cameraStream !== null });

  function scheduleRejoin() {
    clearTimeout(rejoinTimer);
    rejoinTimer = setTimeout(sendJoin, REJOIN_DELAY_MS);
  }

  function closeLink(changes) {
    clearTimeout(rejoinTimer);
    link?.close();
    link = negotiationId = null;
    updateState({ remoteStream: null, isRemoteCameraOn: false, ...changes });
  }

  function handleLinkState(connectionState) {
    if (connectionState === 'connected') updateState({ status: 'connected' });
    if (['disconnected', 'failed'].includes(connectionState))
      updateState({ status: 'reconnecting' });
    // A rejoin gives both peers a new negotiationId, and so a new connection.
    if (connectionState === 'failed') scheduleRejoin();
  }

  function startNegotiation(id) {
    closeLink({ status: state.status === 'reconnecting' ? 'reconnecting' : 'connecting' });
    const { role, iceServers, iceTransportPolicy } = joinedFrame;
    negotiationId = id;
    link = openPeerLink(webrtc, {
      configuration: { iceServers, iceTransportPolicy },
      isOfferer: role === 'mentor',
      getLocalTrack: (kind) =>
        (kind === 'audio' ? microphoneStream : state.cameraStream)?.getTracks()[0] ?? null,
      sendSignal: (data) => sendSignal(id, data),
      onRemoteStream: (remoteStream) => updateState({ remoteStream }),
      onStateChange: handleLinkState,
    });
    announceCamera();
  }

  const frameHandlers = {
    'auth.ok': sendJoin,
    'socket.closed': () => closeLink({ status: 'reconnecting' }),
    'call.joined': (frame) => {
      clearTimeout(rejoinTimer);
      joinedFrame = frame;
    },
    'call.peer': (frame) => {
      if (!frame.isPresent) closeLink({ status: 'waiting' });
      else if (frame.negotiationId !== negotiationId) startNegotiation(frame.negotiationId);
    },
    'call.signal': ({ data }) => {
      if ('isCameraOn' in data) updateState({ isRemoteCameraOn: data.isCameraOn === true });
      else link?.handleSignal(data);
    },
    'call.ended': ({ reason }) => closeRoom({ status: 'ended', endReason: reason }),
    'call.error': ({ code }) => {
      if (FINAL_ERROR_CODES.includes(code)) closeRoom({ status: 'failed', errorCode: code });
      else scheduleRejoin();
    },
  };

  function closeRoom(changes) {
    if (hasLeft) return;
    hasLeft = true;
    socket.sendFrame({ type: 'call.leave' });
    unsubscribe?.();
    const { cameraStream } = state;
    closeLink({ cameraStream: null, facingMode: null, ...changes });
    [microphoneStream, cameraStream].forEach(stopStream);
  }

  async function startCall() {
    try {
      microphoneStream = await webrtc.mediaDevices.getUserMedia({ audio: true });
    } catch {
      return closeRoom({ status: 'denied' });
    }
    if (hasLeft) return stopStream(microphoneStream);
    setMuted(state.isMuted);
    unsubscribe = socket.subscribe((frame) => frameHandlers[frame.type]?.(frame));
    sendJoin();
  }

  function setMuted(isMuted) {
    for (const track of microphoneStream?.getTracks() ?? []) track.enabled = !isMuted;
    updateState({ isMuted });
  }

  function replaceCameraStream(cameraStream, facingMode) {
    const previousStream = state.cameraStream;
    updateState({ cameraStream, facingMode });
    link?.updateLocalTracks();
    announceCamera();
    stopStream(previousStream);
  }

  /** @param {'user' | 'environment' | null} facingMode null turns the camera off. */
  async function setCamera(facingMode) {
    // Many phones cannot open two cameras at once.
    replaceCameraStream(null, null);
    if (!facingMode) return;
    const stream = await webrtc.mediaDevices
      .getUserMedia({ video: { facingMode } })
      .catch((error) => {
        throw new AppError('camera_denied', error.message);
      });
    if (hasLeft) stopStream(stream);
    else replaceCameraStream(stream, facingMode);
  }

  startCall();
  return { setMuted, setCamera, leave: () => closeRoom({ status: 'ended', endReason: 'left' }) };
}

/**
 * Creates the `CallRoom` service from WebRTC primitives. `join` reports each new call state to
 * `onChange` and returns the controls; `MediaView` plays one of the state's streams.
 */
export function createCallRoom({ MediaView, ...webrtc }) {
  return { MediaView, join: (options) => joinRoom(webrtc, options) };
}
