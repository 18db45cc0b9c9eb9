import { createCallRoom } from '../../src/services/callRoom';

const ICE_CONFIGURATION = {
  iceServers: [{ urls: ['turn:turn.example.com'] }],
  iceTransportPolicy: 'relay',
};

jest.useFakeTimers();

async function joinRoom({ isDenied } = {}) {
  const call = { track: { enabled: true, stop: jest.fn() }, sentTypes: [] };
  call.getUserMedia = jest.fn(() =>
    isDenied
      ? Promise.reject(new Error('NotAllowedError'))
      : Promise.resolve({ getTracks: () => [call.track] }),
  );
  call.RTCPeerConnection = jest.fn(() => ({ addEventListener() {}, close() {} }));
  const socket = {
    sendFrame: ({ type }) => call.sentTypes.push(type),
    scheduleReconnect: () => call.sentTypes.push('reconnect'),
    subscribe(listener) {
      call.emitFrame = listener;
    },
  };
  const room = createCallRoom({ RTCPeerConnection: call.RTCPeerConnection, mediaDevices: call });
  call.controls = room.join({
    socket,
    roomId: 'room-1',
    onChange: (state) => (call.state = state),
  });
  await jest.advanceTimersByTimeAsync(0);
  return call;
}

it('opens only the microphone on joining', async () => {
  expect((await joinRoom()).getUserMedia.mock.calls).toEqual([[{ audio: true }]]);
});

it('does not join without microphone permission', async () => {
  const call = await joinRoom({ isDenied: true });

  expect(call.state.status).toBe('denied');
  expect(call.sentTypes).not.toContain('call.join');
});

it('applies the server’s relay-only policy', async () => {
  const call = await joinRoom();

  call.emitFrame({ type: 'call.joined', role: 'student', ...ICE_CONFIGURATION });
  call.emitFrame({ type: 'call.peer', isPresent: true, negotiationId: 'n1' });

  expect(call.RTCPeerConnection).toHaveBeenCalledWith(ICE_CONFIGURATION);
});

it('disables the audio track when muted', async () => {
  const call = await joinRoom();

  call.controls.setMuted(true);

  expect(call.track.enabled).toBe(false);
});

it('joins again after the socket reconnects', async () => {
  const call = await joinRoom();

  call.emitFrame({ type: 'socket.closed' });
  call.emitFrame({ type: 'auth.ok' });

  expect(call.sentTypes).toEqual(['call.join', 'call.join']);
});

it('stops the microphone when the server ends the call', async () => {
  const call = await joinRoom();

  call.emitFrame({ type: 'call.ended', reason: 'finished' });

  expect(call.track.stop).toHaveBeenCalledTimes(1);
});

it('replaces a socket that does not answer a join', async () => {
  const call = await joinRoom();

  await jest.advanceTimersByTimeAsync(8000);

  expect(call.sentTypes).toEqual(['call.join', 'reconnect']);
});
