import { useLocale } from '../../hooks/useLocale';
import { Card, IconTile, Row, Stack, Text } from '../common';

const BADGE_ICONS = {
  first_questionnaire: 'compass',
  comparer: 'git-compare',
  streak_7: 'flame',
  streak_30: 'bonfire',
};

export function BadgeGrid({ badges }) {
  const { t } = useLocale();
  return (
    <Card title={t('profile.badges')}>
      <Row wrap gap="md" align="flex-start">
        {Object.entries(BADGE_ICONS).map(([code, icon]) => {
          const isEarned = badges.some((badge) => badge.code === code);
          return (
            <Stack key={code} accessible align="center" style={{ flexGrow: 1, flexBasis: '40%' }}>
              <IconTile
                name={isEarned ? icon : `${icon}-outline`}
                tone={isEarned ? 'warning' : 'muted'}
                size={48}
              />
              <Text variant="captionStrong" align="center">
                {t(`badges.${code}.name`)}
              </Text>
              <Text variant="caption" color={isEarned ? 'success' : 'muted'} align="center">
                {t(isEarned ? 'profile.badgeEarned' : `badges.${code}.condition`)}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}
