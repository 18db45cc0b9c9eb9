import { useMemo } from 'react';

import { getMatches } from '../api/matches';
import { lockPaidMatches } from '../domain/matches';
import { useAccount } from './useAccount';
import { useApiQuery } from './useApi';
import { useCatalogue } from './useCatalogue';
import { useHasPassed } from './useNow';

/** Queries the matches of `stage` that the user may see. Each item gains its `programme`. */
export function useMatches(stage) {
  const { hasResults } = useAccount();
  const catalogue = useCatalogue().data;
  const query = useApiQuery(['matches', stage], getMatches, { enabled: hasResults });
  const hasPassExpired = useHasPassed(query.data?.expiry?.at);

  const data = useMemo(() => {
    if (!query.data || !catalogue) return undefined;
    const matches = hasPassExpired ? lockPaidMatches(query.data) : query.data;
    const items = matches.items
      .map((item) => ({ ...item, programme: catalogue.programmesById.get(item.programmeId) }))
      .filter(({ programme }) => programme);
    return { ...matches, items };
  }, [query.data, catalogue, hasPassExpired]);

  return { ...query, data };
}

/** Returns the user's `match` with `programme` if it is visible, and whether a purchase hides it. */
export function useMatch(programme) {
  const { data } = useMatches(programme.type === 'masters' ? 'graduate' : 'lyceum');
  // Home caches the list of the account's stage, so that one is also available offline.
  const ownStageData = useMatches(useAccount().stage).data;
  const findMatch = (matches) =>
    matches?.items.find(({ programmeId }) => programmeId === programme.id);
  const match = findMatch(data) ?? findMatch(ownStageData);
  return { match, isLocked: !match && programme.studyField !== null && data?.lockedCount > 0 };
}
