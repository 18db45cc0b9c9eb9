import { useState } from 'react';

import { LikelihoodChips } from '../components/admission/LikelihoodChips';
import {
  ChipOptions,
  ChipScroller,
  EmptyState,
  ListScreen,
  QueryView,
  SectionTitle,
  SegmentedControl,
  Stack,
  Text,
} from '../components/common';
import { ProgrammeCard } from '../components/programme/ProgrammeCard';
import { LockedMatches } from '../components/results/LockedMatches';
import { ProfileCard } from '../components/results/ProfileCard';
import { listBestPerStudyField, STAGES } from '../domain/matches';
import { useAccount } from '../hooks/useAccount';
import { useCatalogue } from '../hooks/useCatalogue';
import { useAssessments } from '../hooks/useGrades';
import { useLocale } from '../hooks/useLocale';
import { useMatches } from '../hooks/useMatches';

const NO_FILTERS = { studyField: null, likelihood: null };

export function ResultsScreen() {
  const { t, language } = useLocale();
  const [stage, setStage] = useState(useAccount().stage);
  const [filters, setFilters] = useState(NO_FILTERS);
  const catalogue = useCatalogue();
  const matches = useMatches(stage);
  const assessments = useAssessments();

  const { studyField, likelihood } = filters;
  const items = (matches.data?.items ?? []).filter(
    ({ programme }) =>
      (!studyField || programme.studyField === studyField) &&
      (!likelihood || assessments.get(programme.id)?.status === likelihood),
  );
  const firstOutsideExamField = items.find(({ isInExamField }) => !isInExamField);

  function selectStage(value) {
    setStage(value);
    setFilters(NO_FILTERS);
  }

  function renderMatch(match) {
    return (
      <Stack gap="md">
        {match === firstOutsideExamField && <SectionTitle title={t('results.outsideExamField')} />}
        <ProgrammeCard
          programme={match.programme}
          score={match.score}
          reasons={match.reasons}
          assessment={assessments.get(match.programmeId)}
        />
      </Stack>
    );
  }

  function renderSummary({ studyFieldsByCode }, data) {
    const studyFieldOptions = listBestPerStudyField(data.items).map(({ programme, score }) => ({
      value: programme.studyField,
      label: `${studyFieldsByCode.get(programme.studyField)?.name[language] ?? ''} ${score}%`,
    }));
    return (
      <>
        <ProfileCard matches={data} />
        <ChipScroller>
          <ChipOptions
            options={[{ value: null, label: t('common.all') }, ...studyFieldOptions]}
            value={studyField}
            onChange={(value) => setFilters({ ...filters, studyField: value })}
          />
        </ChipScroller>
        {assessments.size > 0 && stage !== 'graduate' && (
          <LikelihoodChips
            value={likelihood}
            onChange={(value) => setFilters({ ...filters, likelihood: value })}
          />
        )}
        {stage !== 'lyceum' && (
          <Text variant="caption" color="muted">
            {t('explore.mastersCoverage')}
          </Text>
        )}
        {items.length === 0 && (
          <EmptyState
            icon="funnel-outline"
            title={t('explore.empty')}
            action={{ label: t('explore.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
          />
        )}
      </>
    );
  }

  return (
    <ListScreen
      title={t('results.title')}
      headerContent={
        <SegmentedControl
          options={STAGES.map((value) => ({ value, label: t(`stages.${value}.segment`) }))}
          value={stage}
          onChange={selectStage}
        />
      }
      queries={[catalogue, matches]}
      scrollResetKey={stage}
      list={{
        data: items,
        keyExtractor: ({ programmeId }) => programmeId,
        renderItem: renderMatch,
      }}
      listFooter={
        matches.data?.lockedCount > 0 && <LockedMatches lockedCount={matches.data.lockedCount} />
      }
    >
      <QueryView queries={[catalogue, matches]} skeleton={{ bodyHeight: 88 }}>
        {renderSummary}
      </QueryView>
    </ListScreen>
  );
}
