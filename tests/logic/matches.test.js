import { pickTopMatches } from '../../src/domain/matches';

function pickIndexes(studyFields) {
  const matches = studyFields.map((studyField, index) => ({ index, programme: { studyField } }));
  return pickTopMatches(matches, 3).map(({ index }) => index);
}

it('picks the top matches from different study fields', () => {
  expect(pickIndexes(['a', 'a', 'b', 'b', 'c', 'd'])).toEqual([0, 2, 4]);
});

it('repeats a study field when there are too few', () => {
  expect(pickIndexes(['a', 'a', 'b'])).toEqual([0, 1, 2]);
});

it('prefers an equal match that has no admission note', () => {
  const restricted = { programme: { studyField: 'a', admissionNote: 'Further conditions apply' } };
  const unrestricted = { programme: { studyField: 'a', admissionNote: null } };

  expect(pickTopMatches([restricted, unrestricted], 1)).toEqual([unrestricted]);
});
