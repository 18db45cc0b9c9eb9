import SearchableMap from 'minisearch/SearchableMap';

import { getLatestCutoff } from './cutoffs.js';
import { memoize } from './memoize.js';
import { listSpellings, removeEnding, spellPhonetically, splitWords } from './searchTerms.js';

export const MAX_QUERY_LENGTH = 100;
const MIN_WORD_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
const MIN_DIGRAPH_TYPO_LENGTH = 7;

// A word scores the weight of the best property that it matches. BM25 is unsuitable here: it
// ranks a rare alias or a repeated word above an exact name.
const WEIGHTS = {
  name: 4,
  leadingNameWord: 1,
  wholeName: 1.5,
  city: 4,
  alias: 4.7,
  institution: 2,
  studyField: 1,
};
const PREFIX_FACTOR = 0.7;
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

function listWordTerms(word) {
  const spellings = listSpellings(word);
  return [...new Set([...spellings, ...spellings.map(removeEnding)])];
}

/** Returns the score of each programme that matches `word`. A typo is assumed only if none does. */
function scoreWord(index, word) {
  const scores = new Map();
  const addPostings = (postings, factor) =>
    postings?.forEach((weight, programmeIndex) =>
      keepMaximum(scores, programmeIndex, weight * factor),
    );
  const terms = listWordTerms(word);
  const addSimilarTerms = (maxDistance) =>
    terms.forEach((term) =>
      index.fuzzyGet(term, maxDistance).forEach(([postings]) => addPostings(postings, 1)),
    );

  for (const term of terms) {
    addPostings(index.get(term), 1);
    // A short stem is not a prefix: ΕΚΠΑ must not find «Εκπαίδευσης».
    if (term.length > MIN_WORD_LENGTH || listSpellings(word).includes(term)) {
      for (const postings of index.atPrefix(term).values()) addPostings(postings, PREFIX_FACTOR);
    }
  }
  if (scores.size === 0 && word.length >= MIN_TYPO_LENGTH) {
    listTranspositions(word)
      .flatMap(listWordTerms)
      .forEach((term) => addPostings(index.get(term), 1));
    addSimilarTerms(1);
  }
  // One mistyped letter changes two sounds when it splits a digraph.
  if (scores.size === 0 && word.length >= MIN_DIGRAPH_TYPO_LENGTH) addSimilarTerms(2);
  return scores;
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
    const wordScores = [];
    for (const word of listQueryWords(query)) {
      wordScores.push(scoreWord(index, word));
      if (wordScores.at(-1).size === 0) return [];
    }
    return [...(wordScores[0]?.keys() ?? [])]
      .filter((programmeIndex) => wordScores.every((scores) => scores.has(programmeIndex)))
      .map((programmeIndex) => ({
        programme: programmes[programmeIndex],
        score:
          priors[programmeIndex] *
          wordScores.reduce((sum, scores) => sum + scores.get(programmeIndex), 0),
      }))
      .sort((first, second) => second.score - first.score)
      .map(({ programme }) => programme);
  };
}
