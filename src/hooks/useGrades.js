import { useMemo } from 'react';

import { getGrades } from '../api/shortlist';
import { assessProgrammes } from '../domain/assessment';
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

/** Returns the user's points and likelihood by programme id; empty until grades are entered. */
export function useAssessments() {
  const catalogue = useCatalogue().data;
  const gradeSheet = useGrades().data;
  return useMemo(
    () =>
      catalogue && gradeSheet
        ? assessProgrammes(catalogue.programmes, gradeSheet, catalogue.margins)
        : new Map(),
    [catalogue, gradeSheet],
  );
}
