import { computeCountdown } from '../../src/domain/countdown';

const TARGET = '2027-05-28T05:30:00Z';

it('counts whole days and hours', () => {
  expect(computeCountdown(TARGET, Date.parse('2027-05-26T01:00:00Z'))).toEqual({
    days: 2,
    hours: 4,
  });
});

it('returns null at the target', () => {
  expect(computeCountdown(TARGET, Date.parse(TARGET))).toBeNull();
});
