import { computeAdmissionPoints } from '../../src/domain/admissionPoints';

const EQUAL_WEIGHTS = { greek_language: 25, physics: 25, chemistry: 25, mathematics: 25 };

// Admissions to department 0285 in 2025, from the Ministry of Education's workbook.
it.each([
  [{ greek_language: 14.1, physics: 13.7, chemistry: 13.5, mathematics: 15.5 }, 14200],
  [{ greek_language: 9.8, physics: 6.8, chemistry: 8.1, mathematics: 14.6 }, 9825],
])('reproduces the published total of %j', (grades, expectedPoints) => {
  expect(computeAdmissionPoints(grades, EQUAL_WEIGHTS)).toBe(expectedPoints);
});

it.each([
  ['0231', { ...EQUAL_WEIGHTS, freehand_drawing: 10, technical_drawing: 10 }, 19200],
  [
    '0385',
    {
      greek_language: 40,
      ancient_greek: 20,
      history: 20,
      latin: 20,
      translation_language_1: 20,
      translation_language_2: 20,
    },
    22400,
  ],
])('adds the special subjects of %s', (_, weights, expectedPoints) => {
  const grades = Object.fromEntries(Object.keys(weights).map((subject) => [subject, 16]));

  expect(computeAdmissionPoints(grades, weights)).toBe(expectedPoints);
});

it('returns null when a weighted subject has no grade', () => {
  expect(computeAdmissionPoints({ physics: 20 }, EQUAL_WEIGHTS)).toBeNull();
});
