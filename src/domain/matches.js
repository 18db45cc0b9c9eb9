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

/** Military schools win ties by their cut-off, so an equal match with no admission note is preferred. */
function findUnrestrictedEqual(match, matches) {
  const isUnrestrictedEqual = ({ programme, isInExamField }) =>
    !programme.admissionNote &&
    programme.studyField === match.programme.studyField &&
    programme.type === match.programme.type &&
    isInExamField === match.isInExamField;
  return matches.find(isUnrestrictedEqual) ?? match;
}

/** Picks `count` top matches, from different study fields where `matches` has enough of them. */
export function pickTopMatches(matches, count) {
  const distinct = listBestPerStudyField(matches)
    .slice(0, count)
    .map((match) => findUnrestrictedEqual(match, matches));
  const picked = [...new Set([...distinct, ...matches])].slice(0, count);
  return matches.filter((match) => picked.includes(match));
}
