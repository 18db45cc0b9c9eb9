import { getLatestCutoff } from './cutoffs.js';
import { computeMargins, listYearlyChanges } from './likelihood.js';
import { foldText } from './searchTerms.js';

export const PROGRAMME_TYPES = ['department', 'vocational_institute', 'masters'];

/** Adds look-up tables and the likelihood margins to the body of GET /catalogue. */
export function indexCatalogue({ programmes, studyFields }) {
  return {
    programmes,
    programmesById: new Map(programmes.map((programme) => [programme.id, programme])),
    studyFieldsByCode: new Map(studyFields.map((studyField) => [studyField.code, studyField])),
    margins: computeMargins(listYearlyChanges(programmes)),
  };
}

/** Returns the programmes of `ids`, omitting those that the catalogue no longer lists. */
export function findProgrammes(catalogue, ids) {
  return ids.flatMap((id) => catalogue?.programmesById.get(id) ?? []);
}

function sortByKey(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key > second.key) - (first.key < second.key))
    .map(({ item }) => item);
}

// Greek names sort before Latin ones, and leading quotation marks are ignored.
function getAlphabeticalKey(text) {
  return foldText(text)
    .replace(/^[^a-zα-ω]+/, '')
    .replace(/^[a-z]/, '\uffff$&');
}

/** @param {'name' | 'cutoff'} order Cut-offs sort from highest to lowest. */
export function sortProgrammes(programmes, order, getName) {
  return sortByKey(programmes, (programme) =>
    order === 'name'
      ? getAlphabeticalKey(getName(programme))
      : -(getLatestCutoff(programme)?.score ?? -1),
  );
}

export function listCities(programmes) {
  return sortByKey([...new Set(programmes.flatMap(({ city }) => city ?? []))], getAlphabeticalKey);
}

/** Keeps the programmes that pass every filter that is not null. */
export function filterProgrammes(programmes, { type, city, examField, likelihood }, assessments) {
  return programmes.filter(
    (programme) =>
      (!type || programme.type === type) &&
      (!city || programme.city === city) &&
      (!examField || programme.examFields.includes(examField)) &&
      (!likelihood || assessments.get(programme.id)?.status === likelihood),
  );
}
