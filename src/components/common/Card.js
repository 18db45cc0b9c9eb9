import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../styles/theme';
import { createStyleHook } from '../../styles/themeContext';
import { Divider } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ title, gap = 'md', isHighlighted, style, children, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { gap: SPACING[gap] }, isHighlighted && styles.highlighted, style]}
      {...props}
    >
      {title && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  highlighted: {
    backgroundColor: colors.highlight,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
  },
  list: { paddingVertical: SPACING.xs },
}));
