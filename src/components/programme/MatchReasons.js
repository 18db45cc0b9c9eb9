import { useLocale } from '../../hooks/useLocale';
import { IconText, Stack } from '../common';

export const DIMENSION_ICONS = {
  people: 'people-outline',
  numbers: 'stats-chart-outline',
  science: 'flask-outline',
  creative: 'color-palette-outline',
  practical: 'construct-outline',
  business: 'briefcase-outline',
};

export function MatchReasons({ reasons }) {
  const { t } = useLocale();
  return (
    <Stack gap="xs" testID="match-reasons">
      {reasons.map(({ dimension, level }) => (
        <IconText
          key={dimension}
          icon={DIMENSION_ICONS[dimension]}
          color={level === 'low' ? 'muted' : undefined}
        >
          {t(`dimensions.${dimension}.${level}`)}
        </IconText>
      ))}
    </Stack>
  );
}
