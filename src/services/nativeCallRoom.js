import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import { createCallRoom } from './callRoom';

// react-native-webrtc plays remote audio without a view.
function MediaView({ stream, isLocal, isMirrored, isVideoVisible, style }) {
  if (!isVideoVisible) return null;
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isLocal ? 1 : 0}
      style={style}
    />
  );
}

export const nativeCallRoom = createCallRoom({
  RTCPeerConnection,
  MediaStream,
  mediaDevices,
  MediaView,
});
