import { getCareers } from '../api/careers';
import { usePassQuery } from './useEntitlements';

export function useCareers(programmeId) {
  return usePassQuery(['careers', programmeId], getCareers);
}
