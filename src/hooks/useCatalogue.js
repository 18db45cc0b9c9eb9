import { getCatalogue } from '../api/catalogue';
import { indexCatalogue } from '../domain/catalogue';
import { memoize } from '../domain/memoize';
import { useApiQuery } from './useApi';
import { useLocale } from './useLocale';
import { useAccountScope } from './useScope';

const QUERY_KEY = ['catalogue'];
const STALE_TIME_MS = 5 * 60_000;

const selectCatalogue = memoize(({ body }) => indexCatalogue(body), new WeakMap());

export function useCatalogue() {
  const { queryClient } = useAccountScope();
  return useApiQuery(QUERY_KEY, (http) => getCatalogue(http, queryClient.getQueryData(QUERY_KEY)), {
    staleTime: STALE_TIME_MS,
    structuralSharing: false,
    select: selectCatalogue,
  });
}

/** Returns the programme's name and provider, or undefined if the catalogue does not list it. */
export function useProgrammeLabel(programmeId) {
  const { getProgrammeName, describeProvider } = useLocale();
  const programme = useCatalogue().data?.programmesById.get(programmeId);
  return programme && `${getProgrammeName(programme)} · ${describeProvider(programme)}`;
}
