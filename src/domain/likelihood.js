import { GEL } from './cutoffs.js';

export const LIKELIHOODS = ['likely', 'borderline', 'ambitious'];

/** Returns `{year, change}` for every ΓΕΛ cut-off that follows one of the previous year. */
export function listYearlyChanges(programmes) {
  return programmes.flatMap((programme) => {
    const cutoffs = programme.cutoffs.filter((cutoff) => cutoff.category === GEL);
    return cutoffs.flatMap(({ year, score }, index) => {
      const previous = cutoffs[index - 1];
      return previous?.year === year - 1 ? [{ year, change: score - previous.score }] : [];
    });
  });
}

function computePercentile(sortedValues, fraction) {
  const position = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(position)];
  const upper = sortedValues[Math.ceil(position)];
  return Math.round(lower + (upper - lower) * (position % 1));
}

/** Returns the 5th and 95th percentiles of the changes, or null if there is no change. */
export function computeMargins(yearlyChanges) {
  if (yearlyChanges.length === 0) return null;
  const changes = yearlyChanges.map(({ change }) => change).sort((first, second) => first - second);
  return { lower: computePercentile(changes, 0.05), upper: computePercentile(changes, 0.95) };
}

export function classifyLikelihood(points, lastCutoffScore, margins) {
  if (points >= lastCutoffScore + margins.upper) return 'likely';
  return points < lastCutoffScore + margins.lower ? 'ambitious' : 'borderline';
}
