import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../styles/themeContext';

/** The mark of assets/mark.svg: a lower-case rho whose bowl holds a course arrow. */
export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={50} cy={38} r={29} fill="none" stroke={colors.accent} strokeWidth={9} />
      <Path d="M21 38V74M21 91v.1" stroke={colors.accent} strokeWidth={9} strokeLinecap="round" />
      <Path
        d="M62 26 52 53 47.5 40.5 35 36Z"
        fill={colors.onHeader}
        stroke={colors.onHeader}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
