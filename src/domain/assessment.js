import { computeAdmissionPoints, convertToHundredths } from './admissionPoints.js';
import { getLatestCutoff } from './cutoffs.js';
import { computeAverage, MAX_GRADE, resolveLanguageChoices } from './grades.js';
import { classifyLikelihood, LIKELIHOODS } from './likelihood.js';

export const OTHER_EXAM_FIELD = { status: 'otherExamField', points: null };

function listFailedMinimums(programme, grades) {
  return Object.entries(programme.minimumGrades?.bySubject ?? {})
    .filter(([subject, minimum]) => grades[subject] < minimum)
    .map(([subject, minimum]) => ({ subject, minimum, grade: grades[subject] }));
}

function assessProgramme(programme, weights, grades, margins) {
  const points = computeAdmissionPoints(grades, weights);
  const cutoff = getLatestCutoff(programme);
  const failedMinimums = listFailedMinimums(programme, grades);
  const missingSubjects = Object.keys(weights).filter((subject) => grades[subject] === undefined);

  let status = 'unknown';
  if (failedMinimums.length > 0) status = 'ineligible';
  else if (missingSubjects.length > 0) status = 'incomplete';
  else if (cutoff && margins) status = classifyLikelihood(points, cutoff.score, margins);

  return { status, points, cutoff, failedMinimums, missingSubjects, grades, weights };
}

/**
 * Assesses every department that has weights.
 * Returns a map by programme id, which is empty until the field's four grades are entered.
 */
export function assessProgrammes(programmes, gradeSheet, margins) {
  const assessments = new Map();
  const average = computeAverage(gradeSheet);
  if (average === null) return assessments;

  const grades = { ...resolveLanguageChoices(gradeSheet.grades), average };
  for (const programme of programmes) {
    if (!programme.weights) continue;
    const weights = programme.weights.byExamField[gradeSheet.examField];
    assessments.set(
      programme.id,
      weights ? assessProgramme(programme, weights, grades, margins) : OTHER_EXAM_FIELD,
    );
  }
  return assessments;
}

/** Returns the lowest grade, in steps of 0.1, that yields `points` when given to all `subjects`. */
function solveGrade(subjects, { grades, weights }, points) {
  let missingTenthsOfPoints = points * 10;
  let solvedWeight = 0;
  for (const [subject, weight] of Object.entries(weights)) {
    if (subjects.includes(subject)) solvedWeight += weight;
    else missingTenthsOfPoints -= convertToHundredths(grades[subject]) * weight;
  }
  return Math.ceil(missingTenthsOfPoints / (solvedWeight * 10)) / 10;
}

/**
 * Finds what would reach the last cut-off: `{subject, grade}` for the subject that needs the
 * smallest increase or, if no single subject suffices, `{subject: null, grade}` for all subjects.
 * Returns null if the points already reach it, or if no grade does.
 */
export function findRequiredGrade(assessment) {
  const { points, cutoff, grades, weights } = assessment;
  if (points === null || !cutoff || points >= cutoff.score) return null;

  const subjects = Object.keys(weights);
  const getIncrease = ({ subject, grade }) => convertToHundredths(grade - grades[subject]);
  const singleSubjectOptions = subjects
    .map((subject) => ({ subject, grade: solveGrade([subject], assessment, cutoff.score) }))
    .sort((first, second) => getIncrease(first) - getIncrease(second));
  const uniformOption = { subject: null, grade: solveGrade(subjects, assessment, cutoff.score) };
  return [...singleSubjectOptions, uniformOption].find(({ grade }) => grade <= MAX_GRADE) ?? null;
}

/**
 * Sorts the programmes that have a likelihood first, then by match score, and then by how close
 * the points are to the cut-off. `matchScores` maps programme ids to scores.
 */
export function sortByFitAndReach(programmes, assessments, matchScores) {
  return programmes
    .map((programme) => {
      const { status, points, cutoff } = assessments.get(programme.id);
      if (!LIKELIHOODS.includes(status)) return { programme, fit: -1, distance: 0 };
      return {
        programme,
        fit: matchScores.get(programme.id) ?? 0,
        distance: Math.abs(points - cutoff.score),
      };
    })
    .sort((first, second) => second.fit - first.fit || first.distance - second.distance)
    .map(({ programme }) => programme);
}
