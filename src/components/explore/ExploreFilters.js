import { useMemo, useState } from 'react';

import { listCities, PROGRAMME_TYPES } from '../../domain/catalogue';
import { LIKELIHOODS } from '../../domain/likelihood';
import { matchesTypedText } from '../../domain/searchTerms';
import { useLocale } from '../../hooks/useLocale';
import { useToggle } from '../../hooks/useToggle';
import { listExamFieldOptions } from '../../i18n/examFieldOptions';
import { Chip, ChipScroller, OptionSheet, SearchField } from '../common';

function FilterSheet({ options, isSearchable, ...props }) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label }) => matchesTypedText(label, query));
  return (
    <OptionSheet
      isTall={isSearchable}
      options={[{ value: null, label: t('common.all') }, ...matchingOptions]}
      {...props}
    >
      {isSearchable && (
        <SearchField label={t('explore.search')} value={query} onChangeText={setQuery} />
      )}
    </OptionSheet>
  );
}

function FilterChip(props) {
  const sheet = useToggle();
  const selected = props.options.find(({ value }) => value === props.value);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={selected?.label ?? props.title}
        isSelected={Boolean(selected)}
        onPress={sheet.open}
      />
      {sheet.isOpen && <FilterSheet {...props} onClose={sheet.close} />}
    </>
  );
}

export function ExploreFilters({ programmes, hasGrades, filters, onChange }) {
  const { t } = useLocale();
  const cities = useMemo(() => listCities(programmes), [programmes]);
  const optionsByFilter = {
    type: PROGRAMME_TYPES.map((value) => ({ value, label: t(`explore.types.${value}`) })),
    city: cities.map((value) => ({ value, label: value })),
    examField: listExamFieldOptions(t),
    ...(hasGrades && {
      likelihood: LIKELIHOODS.map((value) => ({ value, label: t(`admission.filter.${value}`) })),
    }),
  };
  return (
    <ChipScroller>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <FilterChip
          key={name}
          title={t(`explore.filters.${name}`)}
          options={options}
          isSearchable={name === 'city'}
          value={filters[name] ?? null}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </ChipScroller>
  );
}
