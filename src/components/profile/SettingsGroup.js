import { ListCard, Stack, Text } from '../common';

export function SettingsGroup({ title, children }) {
  return (
    <Stack gap="sm">
      <Text variant="captionStrong" color="muted" role="heading">
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </Stack>
  );
}
