import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';
import { Button } from './Button';
import { IconText } from './IconText';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** An inline notice. `actions` is a list of `{label, onPress}`. */
export function Banner({
  icon = 'information-circle-outline',
  tone = 'link',
  title,
  message,
  actions,
}) {
  const backgroundColor = useTheme().colors[`${tone}Surface`];
  useAnnouncement(tone === 'danger' && [title, message].join(' '));
  return (
    <Stack style={[styles.banner, actions && styles.withActions, { backgroundColor }]}>
      <IconText icon={icon} iconColor={tone} variant={title ? 'captionStrong' : 'caption'}>
        {title ?? message}
      </IconText>
      <Stack style={styles.details}>
        {title && message && <Text variant="caption">{message}</Text>}
        <Row wrap style={styles.actions}>
          {actions?.map((action) => (
            <Button key={action.label} variant="link" isCompact {...action} />
          ))}
        </Row>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.input },
  withActions: { paddingBottom: 0 },
  details: { paddingLeft: SPACING.xl },
  actions: { columnGap: SPACING.xl, rowGap: 0 },
});
