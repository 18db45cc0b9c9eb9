import { createAthensDate, getAthensDay, listWeekDays } from '../../src/domain/athensTime';

it.each([
  ['2027-01-09T21:59:00Z', '2027-01-09'],
  ['2027-01-09T22:00:00Z', '2027-01-10'],
  ['2027-07-09T21:00:00Z', '2027-07-10'],
])('puts %s on Athens day %s', (instant, expectedDay) => {
  expect(getAthensDay(instant)).toBe(expectedDay);
});

it.each([
  ['2027-03-28', '02:30', '2027-03-28T00:30:00.000Z'],
  ['2027-03-28', '10:00', '2027-03-28T07:00:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-30T23:30:00.000Z'],
  ['2027-10-31', '10:00', '2027-10-31T08:00:00.000Z'],
])('converts %s %s across a clock change', (day, time, expectedInstant) => {
  expect(createAthensDate(day, time).toISOString()).toBe(expectedInstant);
});

it('starts the week of a Sunday on the Monday before', () => {
  expect(listWeekDays('2027-01-03')[0]).toBe('2026-12-28');
});
