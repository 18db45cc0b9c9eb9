import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../styles/themeContext';
import { Text } from '../common';

const SIZE = 52;
const CENTER = SIZE / 2;
const CIRCLE = { cx: CENTER, cy: CENTER, r: 23.5, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function ScoreRing({ score }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('results.score', { score })} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.divider} />
        <Circle
          {...CIRCLE}
          stroke={colors.link}
          strokeLinecap="round"
          strokeDasharray={`${(CIRCUMFERENCE * score) / 100} ${CIRCUMFERENCE}`}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
        {score}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
