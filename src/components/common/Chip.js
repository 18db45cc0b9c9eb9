import { ScrollView } from 'react-native';

import { RADII, SPACING } from '../../styles/theme';
import { createStyleHook } from '../../styles/themeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, isSelected, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected]} {...props}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color={color} />}
    </Touchable>
  );
}

/** One chip per `{value, label}` option, of which the one equal to `value` is selected. */
export function ChipOptions({ options, value, onChange }) {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      isSelected={option.value === value}
      label={option.label}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A horizontally scrolling row that extends over the screen's side margins. */
export function ChipScroller({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
