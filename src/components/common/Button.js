import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'surface', border: 'outline', content: 'text' },
  accent: { background: 'accent', border: 'accent', content: 'onAccent' },
  header: { background: 'headerControl', border: 'transparent', content: 'onHeader' },
  danger: { background: 'dangerSurface', border: 'dangerSurface', content: 'danger' },
  link: { background: 'transparent', border: 'transparent', content: 'link' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 20} color={content} />}
      <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  color = 'link',
  background = 'transparent',
  size = TOUCH_TARGET,
  ...props
}) {
  const backgroundColor = useTheme().colors[background];
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, { width: size, height: size, backgroundColor }]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, gap: SPACING.xs },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
