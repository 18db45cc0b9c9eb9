import { useState } from 'react';
import { TextInput } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FONTS, RADII, SPACING } from '../../styles/theme';
import { createStyleHook, useTheme } from '../../styles/themeContext';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** The label above a form control, and its error or hint below. */
export function FormGroup({ label, hint, error, children }) {
  useAnnouncement(error);
  return (
    <Stack gap="sm">
      {label && <Text variant="bodyStrong">{label}</Text>}
      {children}
      {error && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  style,
  frameStyle,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FormGroup label={isLabelHidden ? null : label} hint={hint} error={error}>
      <Row
        style={[
          styles.frame,
          isFocused && styles.focused,
          error && styles.invalid,
          props.readOnly && styles.readOnly,
          frameStyle,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.colors.muted}
          keyboardAppearance={theme.name}
          maxFontSizeMultiplier={1.5}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </Row>
    </FormGroup>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  readOnly: { backgroundColor: colors.mutedSurface, borderColor: colors.outline },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
}));
