import { pickTopMatches } from '../../domain/matches';
import { useAccount } from '../../hooks/useAccount';
import { useLocale } from '../../hooks/useLocale';
import { useMatches } from '../../hooks/useMatches';
import { Chip, ChipScroller } from '../common';

const MATCH_QUESTION_KEYS = ['advisor.starters.about', 'advisor.starters.jobs'];

export function StarterQuestions({ onAsk }) {
  const { t, getProgrammeName } = useLocale();
  const { stage } = useAccount();
  const matches = pickTopMatches(useMatches(stage).data?.items ?? [], MATCH_QUESTION_KEYS.length);
  const matchQuestions = matches.map(({ programme }, index) => {
    const name = [getProgrammeName(programme), programme.institutionShort]
      .filter(Boolean)
      .join(' ');
    return { text: t(MATCH_QUESTION_KEYS[index], { name }), programmeId: programme.id };
  });
  return (
    <ChipScroller>
      {[{ text: t(`advisor.starters.${stage}`) }, ...matchQuestions].map((question) => (
        <Chip key={question.text} label={question.text} onPress={() => onAsk(question)} />
      ))}
    </ChipScroller>
  );
}
