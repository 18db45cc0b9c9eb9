import { RADII } from '../../styles/theme';
import { useTheme } from '../../styles/themeContext';
import { Stack, Text } from '../common';

export function Avatar({ name, isLarge }) {
  const backgroundColor = useTheme().colors.accent;
  const size = isLarge ? 104 : 44;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADII.round, backgroundColor }}
    >
      <Text variant={isLarge ? 'display' : 'heading'} color="onAccent">
        {[...name][0]}
      </Text>
    </Stack>
  );
}
