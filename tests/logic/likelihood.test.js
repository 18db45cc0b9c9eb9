import { computeMargins, listYearlyChanges } from '../../src/domain/likelihood';

it('counts only changes between consecutive ΓΕΛ years', () => {
  const cutoffs = [
    { year: 2022, category: 'gel_general', score: 100 },
    { year: 2024, category: 'gel_general', score: 500 },
    { year: 2025, category: 'epal_general', score: 900 },
    { year: 2025, category: 'gel_general', score: 450 },
  ];

  expect(listYearlyChanges([{ cutoffs }])).toEqual([{ year: 2025, change: -50 }]);
});

it('takes the 5th and 95th percentiles', () => {
  const changes = Array.from({ length: 101 }, (_, index) => ({ change: 50 - index }));

  expect(computeMargins(changes)).toEqual({ lower: -45, upper: 45 });
});

it('has no margins without a past change', () => {
  expect(computeMargins([])).toBeNull();
});
