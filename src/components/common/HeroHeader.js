import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../hooks/useLocale';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { createStyleHook, useTheme } from '../../styles/themeContext';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export function HeroPanel({ style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={[styles.panel, style]}>
      {children}
    </LinearGradient>
  );
}

/** A screen's fixed header. `isRoot` omits the back button; `isFlat` joins it to a HeroPanel. */
export function HeroHeader({ title, subtitle, isRoot, isFlat, actions, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const Container = isFlat ? View : HeroPanel;
  return (
    <Container style={[isFlat && styles.flat, { paddingTop }]}>
      <Row gap="xs" style={[styles.bar, !isRoot && styles.barWithBackButton]}>
        {!isRoot && (
          <IconButton
            icon="chevron-back"
            color="onHeader"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Stack grow>
          <Text
            variant={isRoot ? 'title' : 'heading'}
            color="accent"
            role={title ? 'heading' : undefined}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle && (
            <Text variant="captionStrong" color="onHeader">
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
      {children}
    </Container>
  );
}

/** A large gold figure followed by its unit. */
export function HeroFigure({ value, unit }) {
  return (
    <Row accessible align="baseline" wrap style={{ rowGap: 0, flexShrink: 1 }}>
      <Text variant="display" color="accent">
        {value}
      </Text>
      <Text color="onHeader">{unit}</Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.lg + SPACING.xs,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  flat: {
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.headerStart,
  },
  bar: { minHeight: TOUCH_TARGET },
  barWithBackButton: { marginHorizontal: -SPACING.md },
}));
