import { useDeferredValue, useEffect, useMemo } from 'react';

import { sortProgrammes } from '../domain/catalogue';
import { memoize } from '../domain/memoize';
import { createSearch } from '../domain/search';
import { useLocale } from './useLocale';

const getSearch = memoize(createSearch, new WeakMap());

/**
 * Returns the programmes that match `query`, or all of them if it is blank.
 *
 * @param {'relevance' | 'name' | 'cutoff'} order Without a query, relevance sorts by name.
 */
export function useProgrammeSearch(catalogue, query, order = 'relevance') {
  const { getProgrammeName } = useLocale();
  const deferredQuery = useDeferredValue(query.trim());
  const sortedProgrammes = useMemo(
    () =>
      sortProgrammes(
        catalogue?.programmes ?? [],
        order === 'relevance' ? 'name' : order,
        getProgrammeName,
      ),
    [catalogue, order, getProgrammeName],
  );

  // The index is built after the screen is shown and before the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => catalogue && getSearch(catalogue));
    return () => clearTimeout(timer);
  }, [catalogue]);

  return useMemo(() => {
    if (!catalogue || deferredQuery === '') return sortedProgrammes;
    const results = getSearch(catalogue)(deferredQuery);
    if (order === 'relevance') return results;
    const resultSet = new Set(results);
    return sortedProgrammes.filter((programme) => resultSet.has(programme));
  }, [catalogue, deferredQuery, order, sortedProgrammes]);
}
