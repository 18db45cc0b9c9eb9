import { View } from 'react-native';

import { RADII } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';

const BAR_STYLE = { height: 8, borderRadius: RADII.round };

/** Without a `label`, the bar is hidden from screen readers. */
export function ProgressBar({ fraction, label, isOnHeader }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[BAR_STYLE, { backgroundColor: isOnHeader ? colors.headerControl : colors.divider }]}
    >
      <View
        style={[
          BAR_STYLE,
          { width: `${percent}%`, backgroundColor: isOnHeader ? colors.accent : colors.link },
        ]}
      />
    </View>
  );
}
