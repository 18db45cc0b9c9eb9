import { Text as NativeText } from 'react-native';

import { TYPOGRAPHY } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';

// Text that is already large grows less, so that a long Greek word still fits on one line.
const MAX_FONT_SCALES = { display: 1.1, title: 1.3, heading: 1.5 };

/** `variant` is a key of TYPOGRAPHY, and `color` a colour token of the theme. */
export function Text({ variant = 'body', color = 'text', align, grow, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
