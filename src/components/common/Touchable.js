import { Pressable } from 'react-native';

import { TOUCH_TARGET } from '../../styles/theme';

const TARGET_STYLE = { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET };

/** A Pressable with the app's minimum target size and its pressed and disabled states. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        TARGET_STYLE,
        style,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
