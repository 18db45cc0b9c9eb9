import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { createStyleHook } from '../../styles/themeContext';
import { Icon, IconTile, Row, Stack, Text } from '../common';

function MessageToast({ icon, tone, text }) {
  const styles = useStyles();
  return (
    <Row gap="md" role="alert" style={styles.toast}>
      <IconTile name={icon} tone={tone} size={36} />
      <Text variant="captionStrong" grow>
        {text}
      </Text>
    </Row>
  );
}

function CelebrationToast({ icon, title, text }) {
  const styles = useStyles();
  return (
    <Row gap="md" role="alert" style={[styles.toast, styles.celebration]}>
      <Animated.View entering={ZoomIn.delay(150)}>
        <Icon name={icon} size={40} color="onAccent" />
      </Animated.View>
      <Stack grow>
        <Text variant="heading" color="onAccent">
          {title}
        </Text>
        <Text variant="captionStrong" color="onAccent">
          {text}
        </Text>
      </Stack>
    </Row>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG = {
  success: ({ isVisible, text1 }) =>
    isVisible && <MessageToast icon="checkmark" tone="success" text={text1} />,
  error: ({ isVisible, text1 }) =>
    isVisible && <MessageToast icon="alert" tone="danger" text={text1} />,
  celebration: ({ isVisible, text1, text2, props }) =>
    isVisible && <CelebrationToast icon={props.icon} title={text1} text={text2} />,
};

export function ToastHost() {
  // Toasts appear under the header's buttons, so they never block navigation.
  const topOffset = useSafeAreaInsets().top + SPACING.md + TOUCH_TARGET;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
  },
  celebration: { padding: SPACING.lg, backgroundColor: colors.accent, borderColor: colors.accent },
}));
