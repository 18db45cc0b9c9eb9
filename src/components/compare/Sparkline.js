import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from '../../styles/themeContext';

const WIDTH = 72;
const HEIGHT = 32;
const INSET = 3;
const MIN_SCORE_RANGE = 500;

export function Sparkline({ scores, color }) {
  const { colors } = useTheme();
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  const scale = (HEIGHT - 2 * INSET) / Math.max(highest - lowest, MIN_SCORE_RANGE);
  const step = (WIDTH - 2 * INSET) / (scores.length - 1);
  const points = scores.map(
    (score, index) =>
      `${INSET + index * step},${HEIGHT / 2 - (score - (lowest + highest) / 2) * scale}`,
  );
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
