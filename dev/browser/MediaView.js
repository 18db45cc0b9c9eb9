import { useEffect, useRef } from 'react';
import { View } from 'react-native';

export function MediaView({ stream, isLocal, isMirrored, isVideoVisible, style }) {
  const videoRef = useRef(null);

  useEffect(() => {
    // A video element plays no audio while one of its video tracks has no frame.
    videoRef.current.srcObject = isVideoVisible ? stream : new MediaStream(stream.getAudioTracks());
  }, [stream, isVideoVisible]);

  return (
    <View aria-hidden style={[style, !isVideoVisible && { display: 'none' }]}>
      <video
        ref={videoRef}
        data-testid={isLocal ? 'local-media' : 'remote-media'}
        autoPlay
        playsInline
        muted={isLocal}
        style={{
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          scale: isMirrored ? '-1 1' : '1',
        }}
      />
    </View>
  );
}
