import SearchableMap from 'minisearch/SearchableMap';

import { getLatestCutoff } from './cutoffs.js';
import { memoize } from './memoize.js';
import { listSpellings, removeEnding, spellPhonetically, splitWords } from './searchTerms.js';

export const MAX_QUERY_LENGTH = 100;
const MIN_WORD_LENGTH = 3;
// One mistyped letter changes two sounds when it splits or forms a digraph.
const TYPO_TOLERANCES = [
  { maxDistance: 1, minWordLength: 4 },
  { maxDistance: 2, minWordLength: 6 },
];

// A word scores the weight of the best property that it matches. BM25 is unsuitable here: it
// ranks a rare alias or a repeated word above an exact name.
const WEIGHTS = {
  name: 4,
  leadingNameWord: 1,
  wholeName: 1.5,
  city: 5.2,
  alias: 4.7,
  institution: 2,
  studyField: 1,
};
const PARTIAL_MATCH_FACTOR = 0.7;
const TYPE_FACTORS = { department: 1, vocational_institute: 0.6, masters: 0.5 };

const STOP_WORDS = new Set(
  splitWords('και το η της του των στο στη στην στα σε για με τμήμα σχολή and of in the').map(
    spellPhonetically,
  ),
);

/** Returns a map from each term to its weight in each programme, by programme index. */
function buildIndex({ programmes, studyFieldsByCode }) {
  const spellWord = memoize(spellPhonetically);
  const listTerms = memoize((text) =>
    splitWords(text ?? '')
      .map(spellWord)
      .filter((term) => !STOP_WORDS.has(term)),
  );
  const listStems = memoize((text) => listTerms(text).map(removeEnding));
  const postingsByTerm = new Map();
  const getPostings = memoize(() => new Map(), postingsByTerm);

  programmes.forEach((programme, programmeIndex) => {
    const addTerms = (terms, weight) =>
      terms.forEach((term) => keepMaximum(getPostings(term), programmeIndex, weight));
    const nameStems = listStems(programme.name);
    const nameWeight = WEIGHTS.name + WEIGHTS.wholeName / nameStems.length;
    const studyFieldNames = Object.values(studyFieldsByCode.get(programme.studyField)?.name ?? {});

    addTerms(nameStems, nameWeight);
    addTerms(nameStems.slice(0, 1), nameWeight + WEIGHTS.leadingNameWord);
    addTerms(listStems(programme.nameEn), WEIGHTS.name);
    addTerms(listStems(programme.city), WEIGHTS.city);
    addTerms(listStems(programme.institution), WEIGHTS.institution);
    addTerms(studyFieldNames.flatMap(listStems), WEIGHTS.studyField);
    addTerms(programme.aliases.flatMap(listStems), WEIGHTS.alias);
    addTerms([programme.externalId, ...programme.aliases.flatMap(listTerms)], WEIGHTS.alias);
  });
  return SearchableMap.from(postingsByTerm);
}

function keepMaximum(scores, key, score) {
  if (score > (scores.get(key) ?? 0)) scores.set(key, score);
}

function listTranspositions(word) {
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

function addStems(spellings) {
  return [...new Set([...spellings, ...spellings.map(removeEnding)])];
}

function addPostings(scores, postings, factor) {
  postings?.forEach((weight, programmeIndex) =>
    keepMaximum(scores, programmeIndex, weight * factor),
  );
}

/** Returns the score of each programme that has `word`, in any ending, or a word that starts with it. */
function scoreWord(index, word) {
  const scores = new Map();
  const spellings = listSpellings(word);
  for (const term of addStems(spellings)) {
    addPostings(scores, index.get(term), 1);
    // A short stem is not a prefix: ΕΚΠΑ must not find «Εκπαίδευσης».
    if (term.length > MIN_WORD_LENGTH || spellings.includes(term)) {
      for (const postings of index.atPrefix(term).values())
        addPostings(scores, postings, PARTIAL_MATCH_FACTOR);
    }
  }
  return scores;
}

function scoreMistypedWord(index, word, { maxDistance, minWordLength }) {
  const scores = new Map();
  if (word.length < minWordLength) return scores;
  for (const term of addStems(listTranspositions(word).map(spellPhonetically))) {
    addPostings(scores, index.get(term), 1);
  }
  for (const term of addStems(listSpellings(word)).filter(
    ({ length }) => length > maxDistance + 1,
  )) {
    for (const [similarTerm, [postings]] of index.fuzzyGet(term, maxDistance)) {
      // The first letter is seldom the mistyped one.
      addPostings(scores, postings, similarTerm[0] === term[0] ? 1 : PARTIAL_MATCH_FACTOR);
    }
  }
  return scores;
}

/** Returns `[programmeIndex, total score]` for the programmes that every word matches. */
function intersectScores(wordScores) {
  return [...(wordScores[0]?.keys() ?? [])]
    .filter((key) => wordScores.every((scores) => scores.has(key)))
    .map((key) => [key, wordScores.reduce((sum, scores) => sum + scores.get(key), 0)]);
}

/** Assumes a typo only in a word that matches nothing, and the smallest that gives a result. */
function scoreQuery(index, words) {
  const exactScores = words.map((word) => scoreWord(index, word));
  for (const tolerance of TYPO_TOLERANCES) {
    const results = intersectScores(
      exactScores.map((scores, wordIndex) =>
        scores.size > 0 ? scores : scoreMistypedWord(index, words[wordIndex], tolerance),
      ),
    );
    if (results.length > 0) return results;
  }
  return [];
}

/** Drops stop words, and a short last word, which would empty the list between keystrokes. */
function listQueryWords(query) {
  const words = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  const contentWords = words.filter(
    (word) => !listSpellings(word).some((spelling) => STOP_WORDS.has(spelling)),
  );
  if (contentWords.length > 1 && contentWords.at(-1).length < MIN_WORD_LENGTH) contentWords.pop();
  return contentWords.length > 0 ? contentWords : words;
}

/** Indexes the catalogue, and returns a function from a query to its programmes, best first. */
export function createSearch(catalogue) {
  const { programmes } = catalogue;
  const index = buildIndex(catalogue);
  // Among equal names, the department with the higher cut-off comes first.
  const priors = programmes.map(
    (programme) =>
      TYPE_FACTORS[programme.type] * (1 + (getLatestCutoff(programme)?.score ?? 0) / 200_000),
  );

  return function searchProgrammes(query) {
    return scoreQuery(index, listQueryWords(query))
      .map(([programmeIndex, score]) => ({
        programme: programmes[programmeIndex],
        score: score * priors[programmeIndex],
      }))
      .sort((first, second) => second.score - first.score)
      .map(({ programme }) => programme);
  };
}
