import { indexCatalogue } from '../../src/domain/catalogue';
import { createSearch } from '../../src/domain/search';
import { buildProgramme } from '../support/records';

const programmes = [
  { id: 'medical-physics', name: 'Ιατρική Φυσική', type: 'masters' },
  { id: 'medicine-patras', name: 'Ιατρικής', city: 'Πάτρα', scores: [18400] },
  {
    id: 'medicine-athens',
    name: 'Ιατρικής',
    aliases: ['ΕΚΠΑ'],
    scores: [18900],
    externalId: '0295',
  },
  { id: 'psychology', name: 'Ψυχολογίας', city: 'Θεσσαλονίκη', aliases: ['ΑΠΘ'] },
  { id: 'digital-systems', name: 'Ψηφιακών Συστημάτων', aliases: ['Πληροφορική'], scores: [19000] },
  { id: 'informatics', name: 'Πληροφορικής', aliases: ['ΠΑΠΕΙ'] },
  { id: 'mechanical', name: 'Μηχανολόγων Μηχανικών' },
  { id: 'mathematics', name: 'Μαθηματικών' },
  { id: 'nursing', name: 'Νοσηλευτικής' },
  { id: 'education', name: 'Δημοτικής Εκπαίδευσης' },
].map(buildProgramme);
const searchProgrammes = createSearch(indexCatalogue({ programmes, studyFields: [] }));
const searchIds = (query) => searchProgrammes(query).map(({ id }) => id);

it.each([
  ['ιατρική', 'medicine-athens'],
  ['ΙΑΤΡΙΚΗ', 'medicine-athens'],
  ['iatrikh', 'medicine-athens'],
  ['ιατιρκη', 'medicine-athens'],
  ['0295', 'medicine-athens'],
  ['ιατρικη στην πατρα', 'medicine-patras'],
  ['Ιατρική Πατρών', 'medicine-patras'],
  ['psixologia', 'psychology'],
  ['psychologia thessaloniki', 'psychology'],
  ['psuxologia 8essalonikh', 'psychology'],
  ['Α.Π.Θ.', 'psychology'],
  ['papei', 'informatics'],
  ['πληροφορική', 'informatics'],
  ['πληρφορικη', 'informatics'],
  ['mhxanologwn', 'mechanical'],
  ['mihanologon', 'mechanical'],
  ['mathhmatiko', 'mathematics'],
  ['nosileftiki', 'nursing'],
  ['nosileutiki', 'nursing'],
])('puts the best result of %j first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it('does not treat an abbreviation as the start of another word', () => {
  expect(searchIds('ΕΚΠΑ')).toEqual(['medicine-athens']);
});

it.each(['νοσηλευτική αθήνα', 'nosileftiki athina'])(
  'keeps the result at every keystroke of %j',
  (query) => {
    const prefixes = [...query].map((_, index) => query.slice(0, index + 1));

    expect(prefixes.filter((prefix) => !searchIds(prefix).includes('nursing'))).toEqual([]);
  },
);

it.each(['qqzzqq', 'zzzzqq', '(*', '__proto__'])('finds nothing for %j', (query) => {
  expect(searchIds(query)).toEqual([]);
});
