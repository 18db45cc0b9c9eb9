export const LYCEUM_YEARS = [1, 2, 3];
export const UNIVERSITY_YEARS = [1, 2, 3, 4, 5, 6];
const LAST_EXAM_MONTH = 6;
const LAST_ENROLMENT_MONTH = 9;

/** Returns the year in which a pupil in `schoolYear` on `day` (YYYY-MM-DD) sits the exams. */
export function computeExamYear(schoolYear, day) {
  const [year, month] = day.split('-').map(Number);
  const nextExamYear = month <= LAST_EXAM_MONTH ? year : year + 1;
  return nextExamYear + LYCEUM_YEARS.length - schoolYear;
}

/** Returns the exam years that a pupil can choose. This year's candidates keep theirs until enrolment. */
export function listExamYears(day, savedYear) {
  const [year, month] = day.split('-').map(Number);
  const upcomingYears = LYCEUM_YEARS.map((schoolYear) => computeExamYear(schoolYear, day));
  const years = [savedYear, month <= LAST_ENROLMENT_MONTH && year, ...upcomingYears];
  return [...new Set(years.filter(Boolean))].sort();
}
