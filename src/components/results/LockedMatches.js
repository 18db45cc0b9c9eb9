import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { RADII, SPACING } from '../../styles/theme';
import { createStyleHook, useTheme } from '../../styles/themeContext';
import { Card, Row, Stack } from '../common';
import { LockedCard } from '../store/LockedCard';

const TITLE_WIDTHS = ['72%', '54%', '80%'];

/** Blurred placeholders: the rows that they stand for never leave the server. */
export function LockedMatches({ lockedCount }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t } = useLocale();
  const blurTarget = useRef(null);
  return (
    <View testID="locked-matches" style={styles.frame}>
      <BlurTargetView ref={blurTarget} style={styles.placeholders}>
        {TITLE_WIDTHS.map((width) => (
          <Card key={width} style={styles.placeholder}>
            <Row>
              <Stack grow gap="sm">
                <View style={[styles.title, { width }]} />
                <View style={styles.line} />
              </Stack>
              <View style={styles.ring} />
            </Row>
            <View style={styles.line} />
            <View style={styles.line} />
          </Card>
        ))}
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={24}
        tint={theme.name}
        style={StyleSheet.absoluteFill}
      />
      <LockedCard
        title={t('results.lockedTitle', { count: lockedCount })}
        message={t('results.lockedMessage')}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    paddingVertical: 112,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  placeholders: { ...StyleSheet.absoluteFill, gap: SPACING.md },
  placeholder: { flex: 1 },
  title: { height: 14, borderRadius: RADII.round, backgroundColor: colors.muted },
  line: { width: '62%', height: 8, borderRadius: RADII.round, backgroundColor: colors.outline },
  ring: {
    width: 52,
    height: 52,
    borderRadius: RADII.round,
    borderWidth: 5,
    borderColor: colors.link,
  },
}));
