export const GEL = 'gel_general';
export const EPAL = 'epal_general';
const TREND_YEAR_COUNT = 5;

/** Returns the last five cut-offs of a category, oldest first. A year with no admission has none. */
export function listRecentCutoffs(programme, category = GEL) {
  return programme.cutoffs
    .filter((cutoff) => cutoff.category === category)
    .slice(-TREND_YEAR_COUNT);
}

export function getLatestCutoff(programme) {
  return programme.cutoffs.findLast((cutoff) => cutoff.category === GEL);
}

/** Returns `{year, score}` for every year that `cutoffs` spans, with a null score in the gaps. */
export function fillMissingYears(cutoffs) {
  const firstYear = cutoffs[0].year;
  return Array.from({ length: cutoffs.at(-1).year - firstYear + 1 }, (_, index) => {
    const year = firstYear + index;
    return { year, score: cutoffs.find((cutoff) => cutoff.year === year)?.score ?? null };
  });
}
