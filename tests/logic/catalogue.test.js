import { filterProgrammes, sortProgrammes } from '../../src/domain/catalogue';
import { ACADEMY, CATALOGUE, INFORMATICS, MASTERS, MEDICINE } from '../support/records';

it('sorts Greek names before Latin ones', () => {
  expect(sortProgrammes(CATALOGUE.programmes, 'name', ({ name }) => name)).toEqual([
    ACADEMY,
    MEDICINE,
    INFORMATICS,
    MASTERS,
  ]);
});

it('sorts programmes without a cut-off last', () => {
  expect(sortProgrammes(CATALOGUE.programmes, 'cutoff')).toEqual([
    MEDICINE,
    INFORMATICS,
    ACADEMY,
    MASTERS,
  ]);
});

it('applies every filter', () => {
  const filters = { type: 'department', city: 'Αθήνα', examField: 2 };

  expect(filterProgrammes(CATALOGUE.programmes, filters, new Map())).toEqual([INFORMATICS]);
});
