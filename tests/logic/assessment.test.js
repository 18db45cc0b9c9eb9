import { assessProgrammes, findRequiredGrade } from '../../src/domain/assessment';
import { GRADE_SHEET, INFORMATICS } from '../support/records';

const MARGINS = { lower: -900, upper: 1100 };
const WITH_ENGLISH = {
  ...INFORMATICS,
  weights: { byExamField: { 2: { ...INFORMATICS.weights.byExamField[2], english: 20 } } },
  minimumGrades: { bySubject: { english: 14 } },
};

function assessGrades(uniformGrade, overrides, programme = INFORMATICS) {
  const entries = Object.keys(GRADE_SHEET.grades).map((subject) => [subject, uniformGrade]);
  const grades = { ...Object.fromEntries(entries), ...overrides };
  return assessProgrammes([programme], { examField: 2, grades }, MARGINS).get(programme.id);
}

it('finds an average of 12.375 below a minimum of 12.39', () => {
  expect(assessGrades(12.4, { physics: 12.3 })).toMatchObject({
    status: 'ineligible',
    failedMinimums: [{ subject: 'average', grade: 12.375, minimum: 12.39 }],
  });
});

it('accepts an average equal to the minimum', () => {
  expect(assessGrades(12.39).failedMinimums).toEqual([]);
});

it('is ineligible below a special subject’s minimum, whatever the points', () => {
  expect(assessGrades(20, { english: 13.9 }, WITH_ENGLISH).status).toBe('ineligible');
});

it('names a missing special subject', () => {
  expect(assessGrades(20, {}, WITH_ENGLISH)).toMatchObject({
    status: 'incomplete',
    missingSubjects: ['english'],
  });
});

it('gives no likelihood without a cut-off', () => {
  expect(assessGrades(20, {}, { ...INFORMATICS, cutoffs: [] }).status).toBe('unknown');
});

it.each([
  [18.78, 'likely'],
  [18.77, 'borderline'],
  [16.78, 'borderline'],
  [16.77, 'ambitious'],
])('classifies %d in every subject as %s', (grade, expected) => {
  expect(assessGrades(grade).status).toBe(expected);
});

it('requires a grade in every subject when no single subject suffices', () => {
  expect(findRequiredGrade(assessGrades(13))).toEqual({ subject: null, grade: 17.7 });
});

it('requires no grade at the cut-off', () => {
  expect(findRequiredGrade(assessGrades(17.68))).toBeNull();
});

it('requires a grade that also reaches the minimum average', () => {
  const programme = {
    ...INFORMATICS,
    cutoffs: [{ year: 2026, category: 'gel_general', score: 12100 }],
  };

  expect(findRequiredGrade(assessGrades(12, {}, programme)).grade).toBe(13.6);
});
