import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLocale } from '../../hooks/useLocale';
import { RADII, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';
import { Card } from './Card';
import { Row, Stack } from './Stack';

function SkeletonBlock({ width = '100%', height = 12 }) {
  const backgroundColor = useTheme().colors.divider;
  return <View style={{ width, height, backgroundColor, borderRadius: RADII.input }} />;
}

/** Pulsing cards, each a title row above a body of `bodyHeight`. */
export function Skeleton({ cardCount = 3, bodyHeight = 0 }) {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      tabIndex={0}
      aria-label={t('common.loading')}
      style={[{ gap: SPACING.md }, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Stack grow gap="sm">
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="45%" />
            </Stack>
            <SkeletonBlock width={44} height={44} />
          </Row>
          {bodyHeight > 0 && <SkeletonBlock height={bodyHeight} />}
        </Card>
      ))}
    </Animated.View>
  );
}
