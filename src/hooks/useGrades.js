import { useMemo } from 'react';

import { getGrades } from '../api/shortlist';
import { assessProgrammes } from '../domain/assessment';
import { useAccount } from './useAccount';
import { useCatalogue } from './useCatalogue';
import { useAccountScope } from './useScope';
import { useQueryWithPendingWrites } from './useWriteQueue';

export function useGrades() {
  const { enqueueWrite } = useAccountScope().writeQueue;
  return {
    ...useQueryWithPendingWrites(['grades'], getGrades),
    saveGrades: (gradeSheet) => enqueueWrite('saveGrades', gradeSheet),
  };
}

/** Returns a pupil's points and likelihood by programme id; empty until grades are entered. */
export function useAssessments() {
  const isPupil = useAccount().stage === 'lyceum';
  const catalogue = useCatalogue().data;
  const gradeSheet = useGrades().data;
  return useMemo(
    () =>
      isPupil && catalogue && gradeSheet
        ? assessProgrammes(catalogue.programmes, gradeSheet, catalogue.margins)
        : new Map(),
    [isPupil, catalogue, gradeSheet],
  );
}
