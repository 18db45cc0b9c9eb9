import { getShortlist } from '../api/shortlist';
import { findProgrammes } from '../domain/catalogue';
import { useCatalogue } from './useCatalogue';
import { useAccountScope } from './useScope';
import { useQueryWithPendingWrites } from './useWriteQueue';

export function useShortlist() {
  const { enqueueWrite } = useAccountScope().writeQueue;
  const query = useQueryWithPendingWrites(['shortlist'], getShortlist);
  const programmes = findProgrammes(useCatalogue().data, query.data?.programmeIds ?? []);

  function moveProgramme(fromIndex, toIndex) {
    const programmeIds = programmes.map(({ id }) => id);
    programmeIds.splice(toIndex, 0, ...programmeIds.splice(fromIndex, 1));
    enqueueWrite('reorderShortlist', { programmeIds });
  }

  return {
    ...query,
    programmes,
    addProgramme: ({ id, name }) => enqueueWrite('addToShortlist', { id, title: name }),
    removeProgramme: ({ id, name }) => enqueueWrite('removeFromShortlist', { id, title: name }),
    moveProgramme,
  };
}
