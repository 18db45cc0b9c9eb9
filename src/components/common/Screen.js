import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useEffect, useRef, useState } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { SPACING } from '../../styles/theme';
import { createStyleHook, useTheme } from '../../styles/themeContext';
import { HeroHeader, HeroPanel } from './HeroHeader';
import { LastUpdated } from './QueryView';

// Keeps a focused input's error and the button under it above the keyboard.
const KEYBOARD_CLEARANCE = 112;
const HERO_TITLE_HEIGHT = 48;

function FormScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

function useRefreshControl(queries, hasHero) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (queries.length === 0) return undefined;

  async function refreshQueries() {
    setIsRefreshing(true);
    await Promise.all(queries.map(({ refetch }) => refetch()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueries}
      tintColor={hasHero ? colors.accent : colors.link}
      style={{ zIndex: 1 }}
    />
  );
}

function useScrollProps({ queries, hero, footer }) {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return {
    refreshControl: useRefreshControl(queries, Boolean(hero)),
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingBottom: SPACING.lg + (isInTab || footer ? 0 : bottom) },
  };
}

function ScreenContent({ hero, queries, gap = 'md', children }) {
  const styles = useStyles();
  return (
    <>
      {hero && <View style={styles.overscrollFill} />}
      {hero && <HeroPanel>{hero}</HeroPanel>}
      <View style={[styles.content, { gap: SPACING[gap] }]}>
        <LastUpdated queries={queries} />
        {children}
      </View>
    </>
  );
}

/** The background, fixed header and optional footer of a screen. `tray` sits above the footer. */
export function ScreenFrame({
  header,
  headerContent,
  hasHero,
  tray,
  footer,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View style={styles.frame}>
      {header ?? (
        <HeroHeader isFlat={hasHero} {...headerProps}>
          {headerContent}
        </HeroHeader>
      )}
      {children}
      {tray}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

/**
 * A scrolling screen. `hero` continues the header and scrolls with the content; the header then
 * shows `scrolledTitle`. `queries` enables pull to refresh and the "Last updated" banner.
 */
export function Screen({ hero, scrolledTitle, queries = [], gap, children, ...frameProps }) {
  const scrollProps = useScrollProps({ queries, hero, footer: frameProps.footer });
  const [isScrolled, setIsScrolled] = useState(false);
  const trackScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > HERO_TITLE_HEIGHT);
  return (
    <ScreenFrame hasHero={Boolean(hero)} title={isScrolled && scrolledTitle} {...frameProps}>
      <FormScrollView
        onScroll={scrolledTitle && trackScroll}
        scrollEventThrottle={16}
        {...scrollProps}
      >
        <ScreenContent hero={hero} queries={queries} gap={gap}>
          {children}
        </ScreenContent>
      </FormScrollView>
    </ScreenFrame>
  );
}

/**
 * A Screen whose `children` are followed by a virtualized list. `list` holds FlatList props, and
 * a change of `scrollResetKey` scrolls to the top.
 */
export function ListScreen({
  hero,
  queries = [],
  list: { renderItem, ...listProps },
  listFooter,
  scrollResetKey,
  children,
  ...frameProps
}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const scrollProps = useScrollProps({ queries, hero, footer: frameProps.footer });

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScreenFrame hasHero={Boolean(hero)} {...frameProps}>
      <FlatList
        ref={listRef}
        renderScrollComponent={(props) => <FormScrollView {...props} />}
        removeClippedSubviews={false}
        {...scrollProps}
        keyboardDismissMode="on-drag"
        initialNumToRender={6}
        windowSize={7}
        ListHeaderComponent={
          <ScreenContent hero={hero} queries={queries}>
            {children}
          </ScreenContent>
        }
        ListFooterComponent={<View style={styles.listItem}>{listFooter}</View>}
        renderItem={({ item, index }) => (
          <View style={styles.listItem}>{renderItem(item, index)}</View>
        )}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  overscrollFill: {
    position: 'absolute',
    top: -1000,
    height: 1000,
    left: 0,
    right: 0,
    backgroundColor: colors.headerStart,
  },
  content: { padding: SPACING.lg, paddingBottom: SPACING.md },
  listItem: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
