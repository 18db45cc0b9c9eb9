import { usePreventRemove } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { formatTimeLeft } from '../../domain/countdown';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useScope';
import { useToggle } from '../../hooks/useToggle';
import { useStyles } from '../../styles/CallStyles';
import { useTheme } from '../../styles/themeContext';
import { ConfirmSheet, IconButton, Row, Stack, Text } from '../common';
import { Avatar } from '../mentors/Avatar';

function CallControl({ isActive, ...props }) {
  return (
    <IconButton
      size={56}
      color={isActive ? 'onAccent' : 'onHeader'}
      background={isActive ? 'accent' : 'headerControl'}
      {...props}
    />
  );
}

export function CallRoomView({ peerName, endsAt, state, controls }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocale();
  const {
    callRoom: { MediaView },
    keepScreenAwake,
  } = useServices();
  const now = useNow(1000);
  const leaveSheet = useToggle();
  const camera = useAction(controls.setCamera);
  const { status, isMuted, facingMode, cameraStream, remoteStream, isRemoteCameraOn } = state;
  const isRemoteVideoVisible = status === 'connected' && isRemoteCameraOn;

  useEffect(() => keepScreenAwake(), [keepScreenAwake]);
  useAnnouncement(t(`call.status.${status}`));
  usePreventRemove(true, leaveSheet.open);

  return (
    <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={styles.room}>
      {remoteStream && (
        <MediaView
          stream={remoteStream}
          isVideoVisible={isRemoteVideoVisible}
          style={styles.remoteVideo}
        />
      )}
      <SafeAreaView style={styles.overlay}>
        <Row align="flex-start" justify="space-between">
          <Stack style={styles.panel}>
            <Text variant="label" color="onHeader" role="heading">
              {peerName}
            </Text>
            <Text variant="caption" color="accent">
              {t('call.timeLeft', { time: formatTimeLeft(endsAt, now) })}
            </Text>
          </Stack>
          {cameraStream && (
            <MediaView
              stream={cameraStream}
              isLocal
              isVideoVisible
              isMirrored={facingMode === 'user'}
              style={styles.localVideo}
            />
          )}
        </Row>
        <Stack grow gap="lg" align="center" justify="center">
          {!isRemoteVideoVisible && <Avatar name={peerName} isLarge />}
          {!isRemoteVideoVisible && (
            <Text variant="heading" color="onHeader" align="center">
              {t(`call.status.${status}`)}
            </Text>
          )}
        </Stack>
        <Row style={[styles.panel, styles.controls]}>
          <CallControl
            icon={isMuted ? 'mic-off' : 'mic'}
            isActive={isMuted}
            label={t(isMuted ? 'call.unmute' : 'call.mute')}
            onPress={() => controls.setMuted(!isMuted)}
          />
          <CallControl
            icon={facingMode ? 'videocam' : 'videocam-off'}
            isActive={facingMode !== null}
            label={t(facingMode ? 'call.cameraOff' : 'call.cameraOn')}
            onPress={() => camera.run(facingMode ? null : 'user')}
          />
          <CallControl
            icon="camera-reverse"
            label={t('call.flip')}
            disabled={!facingMode}
            onPress={() => camera.run(facingMode === 'user' ? 'environment' : 'user')}
          />
          <CallControl
            icon="close"
            background="hangUp"
            label={t('call.leave')}
            onPress={controls.leave}
          />
        </Row>
      </SafeAreaView>
      {leaveSheet.isOpen && (
        <ConfirmSheet
          title={t('call.leave')}
          message={t('call.rejoinHint')}
          confirmLabel={t('call.leave')}
          onConfirm={controls.leave}
          onClose={leaveSheet.close}
        />
      )}
    </LinearGradient>
  );
}
