import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { Icon, IconTile } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a ListCard. A pressable row ends with a chevron unless `trailing` replaces it. */
export function ListRow({ icon, tone, leading, title, subtitle, trailing, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Stack grow align="flex-start">
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
