import { useLocale } from '../../hooks/useLocale';
import { ProgressBar, Row, Stack, Tag, Text } from '../common';

export function ProgressHero({ account }) {
  const { t, formatNumber } = useLocale();
  const { displayName, email, level, xp, xpPerLevel, streakDays } = account;
  const levelXp = xp % xpPerLevel;
  return (
    <Stack gap="md">
      <Stack>
        <Text variant="heading" color="onHeader">
          {displayName}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {email}
        </Text>
      </Stack>
      <Row wrap>
        <Tag tone="header" icon="trophy" label={t('profile.level', { level })} />
        <Tag tone="header" icon="sparkles" label={`${formatNumber(xp)} XP`} />
        <Tag tone="header" icon="flame" label={t('profile.streak', { count: streakDays })} />
      </Row>
      <Stack gap="xs">
        <ProgressBar isOnHeader fraction={levelXp / xpPerLevel} />
        <Text variant="caption" color="onHeaderMuted">
          {t('profile.nextLevel', { xp: xpPerLevel - levelXp, level: level + 1 })}
        </Text>
      </Stack>
    </Stack>
  );
}
