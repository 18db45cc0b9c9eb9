import { RADII, SPACING } from '../../styles/theme';
import { createStyleHook } from '../../styles/themeContext';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tabs for a header's dark surface. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row gap="none" role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'onHeader'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { borderRadius: RADII.round, backgroundColor: colors.headerControl },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
  },
  selected: { backgroundColor: colors.accent },
}));
