import { listExamYears } from '../../src/domain/schoolYear';

it.each([
  ['2027-01-09', null, [2027, 2028, 2029]],
  ['2027-07-01', null, [2027, 2028, 2029, 2030]],
  ['2027-10-01', null, [2028, 2029, 2030]],
  ['2027-10-01', 2027, [2027, 2028, 2029, 2030]],
])('lists the exam years on %s with saved year %s', (day, savedYear, expectedYears) => {
  expect(listExamYears(day, savedYear)).toEqual(expectedYears);
});
