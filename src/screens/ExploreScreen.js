import { useMemo, useState } from 'react';

import {
  Button,
  EmptyState,
  ListScreen,
  OptionSheet,
  QueryView,
  Row,
  SearchField,
  Stack,
  Text,
} from '../components/common';
import { CompareTray } from '../components/compare/CompareTray';
import { ExploreFilters } from '../components/explore/ExploreFilters';
import { ProgrammeCard } from '../components/programme/ProgrammeCard';
import { filterProgrammes } from '../domain/catalogue';
import { useCatalogue } from '../hooks/useCatalogue';
import { useAssessments } from '../hooks/useGrades';
import { useLocale } from '../hooks/useLocale';
import { useProgrammeSearch } from '../hooks/useProgrammeSearch';
import { useToggle } from '../hooks/useToggle';
import { SPACING } from '../styles/theme';

const NO_FILTERS = { type: null, city: null, examField: null, likelihood: null };
const ORDERS = ['relevance', 'name', 'cutoff'];

/** The filters are route parameters, so that other screens can open a filtered list. */
export function ExploreScreen({ navigation, route }) {
  const { t } = useLocale();
  const catalogue = useCatalogue();
  const assessments = useAssessments();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState('relevance');
  const orderSheet = useToggle();

  const filters = route.params ?? NO_FILTERS;
  const results = useProgrammeSearch(catalogue.data, query, order);
  const programmes = useMemo(
    () => filterProgrammes(results, filters, assessments),
    [results, filters, assessments],
  );
  const effectiveOrder = order === 'relevance' && query.trim() === '' ? 'name' : order;

  function clearSearch() {
    setQuery('');
    navigation.setParams(NO_FILTERS);
  }

  return (
    <ListScreen
      isRoot
      title={t('tabs.Explore')}
      headerContent={
        <SearchField
          label={t('explore.search')}
          placeholder={t('explore.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      }
      queries={[catalogue]}
      tray={<CompareTray />}
      scrollResetKey={query}
      list={{
        data: programmes,
        keyExtractor: ({ id }) => id,
        renderItem: (programme) => (
          <ProgrammeCard programme={programme} assessment={assessments.get(programme.id)} />
        ),
      }}
    >
      <QueryView queries={[catalogue]} skeleton={{ cardCount: 5, bodyHeight: 16 }}>
        {({ programmes: allProgrammes }) => (
          <Stack gap="xs" style={{ marginBottom: -SPACING.sm }}>
            <ExploreFilters
              programmes={allProgrammes}
              hasGrades={assessments.size > 0}
              filters={filters}
              onChange={navigation.setParams}
            />
            <Row justify="space-between">
              <Text variant="caption" color="muted" aria-live="polite">
                {t('explore.resultCount', { count: programmes.length })}
              </Text>
              <Button
                variant="link"
                isCompact
                icon="swap-vertical"
                label={t(`explore.orders.${effectiveOrder}`)}
                onPress={orderSheet.open}
              />
            </Row>
            {programmes.length === 0 && (
              <EmptyState
                icon="search-outline"
                title={t('explore.empty')}
                message={t('explore.emptyMessage')}
                action={{ label: t('explore.clearFilters'), onPress: clearSearch }}
              />
            )}
          </Stack>
        )}
      </QueryView>
      {filters.type === 'masters' && (
        <Text variant="caption" color="muted">
          {t('explore.mastersCoverage')}
        </Text>
      )}
      {orderSheet.isOpen && (
        <OptionSheet
          title={t('explore.sort')}
          options={ORDERS.map((value) => ({ value, label: t(`explore.orders.${value}`) }))}
          value={order}
          onChange={setOrder}
          onClose={orderSheet.close}
        />
      )}
    </ListScreen>
  );
}
