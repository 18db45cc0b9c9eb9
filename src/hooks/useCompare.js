import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { putComparison } from '../api/account';
import { findProgrammes } from '../domain/catalogue';
import { useAccountRequest } from './useAccount';
import { useBackgroundTask } from './useBackgroundTask';
import { useCatalogue } from './useCatalogue';
import { useAccountScope, useServices } from './useScope';

export const MAX_COMPARED_COUNT = 3;

export function useCompare() {
  const { compareStore } = useAccountScope();
  const programmes = findProgrammes(useCatalogue().data, useStore(compareStore).programmeIds);
  const ids = programmes.map(({ id }) => id);
  const saveIds = (programmeIds) => compareStore.setState({ programmeIds });

  return {
    programmes,
    isFull: programmes.length === MAX_COMPARED_COUNT,
    addProgramme: (id) => saveIds([...new Set([...ids, id])].slice(0, MAX_COMPARED_COUNT)),
    removeProgramme: (removedId) => saveIds(ids.filter((id) => id !== removedId)),
    replaceProgramme: (oldId, newId) => saveIds(ids.map((id) => (id === oldId ? newId : id))),
    clearProgrammes: () => saveIds([]),
  };
}

/** Counts one comparison towards the badge per mounting of the caller, once `isComparing`. */
export function useRecordComparison(isComparing) {
  const sendAccountRequest = useAccountRequest();
  const [comparisonId] = useState(useServices().createId);

  useBackgroundTask(
    useCallback(async () => {
      if (isComparing) await sendAccountRequest(putComparison, comparisonId);
    }, [isComparing, sendAccountRequest, comparisonId]),
  );
}
