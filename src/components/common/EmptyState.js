import { SPACING } from '../../styles/theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** `action` holds the props of the button under the message. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Stack gap="lg" style={{ paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm }}>
      <Stack gap="sm" align="center">
        <IconTile name={icon} tone={tone} size={64} />
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}
