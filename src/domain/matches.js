export const STAGES = ['lyceum', 'university', 'graduate'];

/** Removes the rows of a cached response that only an expired pass had unlocked. */
export function lockPaidMatches(matches) {
  const items = matches.items.slice(0, matches.expiry.freeCount);
  return { ...matches, items, lockedCount: matches.items.length - items.length };
}

/** Returns the first match of each study field, in the order of `matches`. */
export function listBestPerStudyField(matches) {
  const bestMatches = new Map();
  for (const match of matches) {
    if (!bestMatches.has(match.programme.studyField))
      bestMatches.set(match.programme.studyField, match);
  }
  return [...bestMatches.values()];
}

/** Picks `count` top matches, from different study fields where `matches` has enough of them. */
export function pickTopMatches(matches, count) {
  const picked = [...new Set([...listBestPerStudyField(matches), ...matches])].slice(0, count);
  return matches.filter((match) => picked.includes(match));
}
