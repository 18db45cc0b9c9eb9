import { useLocale } from '../../hooks/useLocale';
import { useMatch } from '../../hooks/useMatches';
import { Card, SectionTitle } from '../common';
import { MatchReasons } from './MatchReasons';
import { ScoreRing } from './ScoreRing';

export function MatchCard({ programme }) {
  const { t } = useLocale();
  const { match } = useMatch(programme);
  if (!match) return null;
  return (
    <Card gap="xs">
      <SectionTitle title={t('programme.matchTitle')}>
        <ScoreRing score={match.score} />
      </SectionTitle>
      <MatchReasons reasons={match.reasons} />
    </Card>
  );
}
