import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A read-only pill. `tone` is link, muted, success, warning, danger or header. */
export function Tag({ label, icon, tone = 'link' }) {
  const { colors } = useTheme();
  const [color, background] =
    tone === 'header' ? ['onHeader', 'headerControl'] : [tone, `${tone}Surface`];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
});
