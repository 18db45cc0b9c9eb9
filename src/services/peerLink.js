/**
 * One RTCPeerConnection and its negotiation. It always negotiates audio and video, so switching
 * the camera replaces a track and needs no new offer.
 */
export function openPeerLink(
  { RTCPeerConnection, MediaStream },
  { configuration, isOfferer, getLocalTrack, sendSignal, onRemoteStream, onStateChange },
) {
  const connection = new RTCPeerConnection(configuration);
  const remoteTracks = [];
  let earlyCandidates = [];
  let operations = Promise.resolve();
  let isClosed = false;

  function enqueueOperation(operation) {
    operations = operations
      .then(() => isClosed || operation())
      .catch(() => isClosed || onStateChange('failed'));
  }

  async function attachLocalTracks() {
    for (const { sender, receiver } of connection.getTransceivers()) {
      await sender.replaceTrack(getLocalTrack(receiver.track.kind));
    }
  }

  async function sendDescription(description) {
    await connection.setLocalDescription(description);
    sendSignal({ description: { type: description.type, sdp: description.sdp } });
    // The peer can add a candidate only after it has this description.
    earlyCandidates.forEach((candidate) => sendSignal({ candidate }));
    earlyCandidates = null;
  }

  async function sendOffer() {
    connection.addTransceiver('audio', { direction: 'sendrecv' });
    connection.addTransceiver('video', { direction: 'sendrecv' });
    await attachLocalTracks();
    await sendDescription(await connection.createOffer());
  }

  async function acceptDescription(description) {
    await connection.setRemoteDescription(description);
    if (description.type !== 'offer') return;
    for (const transceiver of connection.getTransceivers()) transceiver.direction = 'sendrecv';
    await attachLocalTracks();
    await sendDescription(await connection.createAnswer());
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (!candidate) return;
    if (earlyCandidates) earlyCandidates.push(candidate.toJSON());
    else sendSignal({ candidate: candidate.toJSON() });
  });
  connection.addEventListener('track', ({ track }) => {
    remoteTracks.push(track);
    onRemoteStream(new MediaStream(remoteTracks));
  });
  connection.addEventListener('connectionstatechange', () => {
    if (!isClosed) onStateChange(connection.connectionState);
  });
  if (isOfferer) enqueueOperation(sendOffer);

  return {
    handleSignal({ description, candidate }) {
      if (description) enqueueOperation(() => acceptDescription(description));
      if (candidate) enqueueOperation(() => connection.addIceCandidate(candidate));
    },
    updateLocalTracks: () => enqueueOperation(attachLocalTracks),
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
