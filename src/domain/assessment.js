import { computeAdmissionPoints, convertToHundredths } from './admissionPoints.js';
import { getLatestCutoff } from './cutoffs.js';
import { computeAverage, MAX_GRADE, resolveLanguageChoices } from './grades.js';
import { classifyLikelihood, LIKELIHOODS } from './likelihood.js';

export const OTHER_EXAM_FIELD = { status: 'otherExamField', points: null };

function listFailedMinimums(minimums, grades) {
  return Object.entries(minimums)
    .filter(([subject, minimum]) => grades[subject] < minimum)
    .map(([subject, minimum]) => ({ subject, minimum, grade: grades[subject] }));
}

function assessProgramme(programme, examField, grades, margins) {
  const weights = programme.weights.byExamField[examField];
  if (!weights) return OTHER_EXAM_FIELD;

  const points = computeAdmissionPoints(grades, weights);
  const cutoff = getLatestCutoff(programme);
  const minimums = programme.minimumGrades?.bySubject ?? {};
  const failedMinimums = listFailedMinimums(minimums, grades);
  const missingSubjects = Object.keys(weights).filter((subject) => grades[subject] === undefined);

  let status = 'unknown';
  if (failedMinimums.length > 0) status = 'ineligible';
  else if (missingSubjects.length > 0) status = 'incomplete';
  else if (cutoff && margins) status = classifyLikelihood(points, cutoff.score, margins);

  return {
    status,
    points,
    cutoff,
    failedMinimums,
    missingSubjects,
    examField,
    grades,
    weights,
    minimums,
  };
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
    if (programme.weights)
      assessments.set(
        programme.id,
        assessProgramme(programme, gradeSheet.examField, grades, margins),
      );
  }
  return assessments;
}

function isAdmitted({ cutoff, examField, weights, minimums }, grades) {
  return (
    computeAdmissionPoints(grades, weights) >= cutoff.score &&
    listFailedMinimums(minimums, { ...grades, average: computeAverage({ examField, grades }) })
      .length === 0
  );
}

/** Returns the lowest grade in all of `subjects`, in steps of 0.1, that admits; or null if none does. */
function solveGrade(subjects, assessment) {
  const grades = { ...assessment.grades };
  let lowestGrade = null;
  for (let tenths = MAX_GRADE * 10; tenths >= 0; tenths -= 1) {
    for (const subject of subjects) grades[subject] = tenths / 10;
    if (!isAdmitted(assessment, grades)) break;
    lowestGrade = tenths / 10;
  }
  return lowestGrade;
}

/**
 * Finds what would reach the last cut-off and every minimum: `{subject, grade}` for the subject
 * that needs the smallest increase or, if no single subject suffices, `{subject: null, grade}` for
 * all subjects. Returns null if the grades already reach them, or if no grade does.
 */
export function findRequiredGrade(assessment) {
  const { points, cutoff, grades, weights } = assessment;
  if (points === null || !cutoff || isAdmitted(assessment, grades)) return null;

  const subjects = Object.keys(weights);
  const getIncrease = ({ subject, grade }) => convertToHundredths(grade - grades[subject]);
  const [singleSubjectOption] = subjects
    .map((subject) => ({ subject, grade: solveGrade([subject], assessment) }))
    .filter(({ grade }) => grade !== null)
    .sort((first, second) => getIncrease(first) - getIncrease(second));
  if (singleSubjectOption) return singleSubjectOption;

  const uniformGrade = solveGrade(subjects, assessment);
  return uniformGrade === null ? null : { subject: null, grade: uniformGrade };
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
