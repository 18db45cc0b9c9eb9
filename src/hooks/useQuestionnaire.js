import { deleteAnswers, getQuestionnaire, submitQuestionnaire } from '../api/questionnaire';
import { useApiAction } from './useApi';
import { useLocale } from './useLocale';
import { useAccountScope } from './useScope';
import { useQueryWithPendingWrites } from './useWriteQueue';

export function useQuestionnaire() {
  const { language } = useLocale();
  const { writeQueue } = useAccountScope();
  return {
    ...useQueryWithPendingWrites(['questionnaire', language], getQuestionnaire),
    saveAnswer: (itemId, value) => writeQueue.enqueueWrite('saveAnswer', { itemId, value }),
  };
}

export function useSubmitQuestionnaire() {
  const { writeQueue } = useAccountScope();
  return useApiAction(
    async (http) => {
      await writeQueue.sendPendingWrites();
      await submitQuestionnaire(http);
    },
    ['account', 'matches'],
  );
}

export function useStartRetake() {
  const { writeQueue, queryClient } = useAccountScope();
  return useApiAction(
    async (http) => {
      await writeQueue.sendPendingWrites();
      await deleteAnswers(http);
      queryClient.setQueriesData(
        { queryKey: ['questionnaire'] },
        (data) => data && { ...data, answers: {} },
      );
    },
    [],
    { isErrorInline: true },
  );
}
