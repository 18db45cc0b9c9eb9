import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text, Touchable } from '../components/common';
import { useLocale } from '../hooks/useLocale';
import { SPACING } from '../styles/theme';
import { createStyleHook } from '../styles/themeContext';

const TAB_ICONS = {
  Home: 'home',
  Explore: 'compass',
  Advisor: 'chatbubble-ellipses',
  Calendar: 'calendar',
  Profile: 'person',
};

/** Sizes each tab by its label, because equal widths truncate the Greek labels at 320 points. */
export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { t } = useLocale();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  return (
    <Row gap="none" role="tablist" style={[styles.bar, { paddingBottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'onHeaderMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name, params)}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="captionStrong"
              color={color}
              allowFontScaling={false}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { backgroundColor: colors.headerStart },
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: SPACING.sm },
  label: { fontSize: 11 },
}));
