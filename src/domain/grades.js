import { convertToHundredths } from './admissionPoints.js';

export const MAX_GRADE = 20;
export const EXAM_FIELDS = [1, 2, 3, 4];

export const SUBJECTS_BY_EXAM_FIELD = {
  1: ['greek_language', 'ancient_greek', 'history', 'latin'],
  2: ['greek_language', 'mathematics', 'physics', 'chemistry'],
  3: ['greek_language', 'biology', 'physics', 'chemistry'],
  4: ['greek_language', 'mathematics', 'informatics', 'economics'],
};

const TRANSLATION_LANGUAGES = ['english', 'french', 'german'];
const FOREIGN_LANGUAGES = [...TRANSLATION_LANGUAGES, 'italian'];

export const SPECIAL_SUBJECTS = [
  ...FOREIGN_LANGUAGES,
  'spanish',
  'freehand_drawing',
  'technical_drawing',
  'music_performance',
  'music_theory',
  'athletics',
];

/** Parses a grade with a decimal comma or point. Returns null unless it is from 0 to 20. */
export function parseGrade(text) {
  const normalized = text.trim().replace(',', '.');
  if (!/^\d{1,2}(\.\d{0,2})?$/.test(normalized)) return null;
  return Number(normalized) <= MAX_GRADE ? Number(normalized) : null;
}

/** Returns the plain mean of the exam field's four subjects, or null if one has no grade. */
export function computeAverage({ examField, grades }) {
  const subjects = SUBJECTS_BY_EXAM_FIELD[examField];
  if (!subjects?.every((subject) => subject in grades)) return null;
  const sum = subjects.reduce((total, subject) => total + convertToHundredths(grades[subject]), 0);
  return sum / (100 * subjects.length);
}

function listGradesDescending(grades, subjects) {
  return subjects
    .filter((subject) => subject in grades)
    .map((subject) => grades[subject])
    .sort((first, second) => second - first);
}

/** Adds the subjects for which a candidate chooses the language, using the best eligible grades. */
export function resolveLanguageChoices(grades) {
  const [bestTranslation, secondTranslation] = listGradesDescending(grades, TRANSLATION_LANGUAGES);
  return {
    ...grades,
    foreign_language: listGradesDescending(grades, FOREIGN_LANGUAGES)[0],
    translation_language_1: bestTranslation,
    translation_language_2: secondTranslation,
  };
}

/** Returns `[subject, grade]` for the entered subjects that count in the sheet's exam field. */
export function listEnteredGrades({ examField, grades }) {
  return [...(SUBJECTS_BY_EXAM_FIELD[examField] ?? []), ...SPECIAL_SUBJECTS]
    .filter((subject) => subject in grades)
    .map((subject) => [subject, grades[subject]]);
}
