import { StyleSheet } from 'react-native';

import { RADII, SPACING } from './theme';
import { createStyleHook } from './themeContext';

export const useStyles = createStyleHook(({ colors }) => ({
  room: { flex: 1 },
  remoteVideo: StyleSheet.absoluteFill,
  overlay: { flex: 1, padding: SPACING.lg },
  panel: {
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.backdrop,
    flexShrink: 1,
  },
  controls: { alignSelf: 'center', borderRadius: RADII.round },
  localVideo: { width: 96, height: 128, borderRadius: RADII.input, overflow: 'hidden' },
}));
