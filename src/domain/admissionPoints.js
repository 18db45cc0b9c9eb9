/** Converts a grade to an integer, so that sums and comparisons are exact. */
export function convertToHundredths(grade) {
  return Math.round(grade * 100);
}

/**
 * Computes 10 × Σ(grade × weight).
 *
 * @param {Record<string, number>} grades Grades from 0 to 20, by subject.
 * @param {Record<string, number>} weights Weights in percent, by subject.
 * @returns {number | null} The points, or null if a weighted subject has no grade.
 */
export function computeAdmissionPoints(grades, weights) {
  let tenthsOfPoints = 0;
  for (const subject in weights) {
    if (typeof grades[subject] !== 'number') return null;
    tenthsOfPoints += convertToHundredths(grades[subject]) * weights[subject];
  }
  return Math.round(tenthsOfPoints / 10);
}
