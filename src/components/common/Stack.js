import { View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';

/** A column. `gap` is a key of SPACING; `grow` fills the parent's free space. */
export function Stack({ gap, align, justify, grow, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[layout, style]} {...props} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
