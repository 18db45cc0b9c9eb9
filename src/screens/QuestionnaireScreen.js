import { useEffect, useRef, useState } from 'react';

import { RejectedWrites } from '../components/app/RejectedWrites';
import {
  Button,
  IconButton,
  IconText,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Stack,
} from '../components/common';
import { Question } from '../components/questionnaire/Question';
import { useLocale } from '../hooks/useLocale';
import { useQuestionnaire, useSubmitQuestionnaire } from '../hooks/useQuestionnaire';
import { useServices } from '../hooks/useScope';

// Shows the selected answer before the next question, and absorbs a double tap.
const ADVANCE_DELAY_MS = 200;

export function QuestionnaireScreen({ navigation }) {
  const { t } = useLocale();
  const { haptics } = useServices();
  const questionnaire = useQuestionnaire();
  const submission = useSubmitQuestionnaire();
  const [visitedIndex, setVisitedIndex] = useState(null);
  const advanceTimer = useRef(undefined);

  const { items = [], answers = {} } = questionnaire.data ?? {};
  const unansweredIndex = items.findIndex(({ id }) => !answers[id]);
  const lastReachableIndex = unansweredIndex === -1 ? items.length - 1 : unansweredIndex;
  const index = Math.min(visitedIndex ?? lastReachableIndex, lastReachableIndex);
  const item = items[index];

  useEffect(() => () => clearTimeout(advanceTimer.current), []);

  function answerItem(value) {
    haptics.playSelection();
    setVisitedIndex(index);
    questionnaire.saveAnswer(item.id, value);
    clearTimeout(advanceTimer.current);
    advanceTimer.current = setTimeout(() => setVisitedIndex(index + 1), ADVANCE_DELAY_MS);
  }

  async function submitAnswers() {
    if (await submission.run()) navigation.replace('Results');
  }

  return (
    <Screen
      title={
        item
          ? t('questionnaire.position', { position: index + 1, total: items.length })
          : t('questionnaire.title')
      }
      headerContent={
        <ProgressBar
          isOnHeader
          label={t('questionnaire.title')}
          fraction={item ? Object.keys(answers).length / items.length : 0}
        />
      }
      footer={
        item &&
        unansweredIndex === -1 && (
          <Button
            label={t('questionnaire.submit')}
            isLoading={submission.isPending}
            onPress={submitAnswers}
          />
        )
      }
    >
      <RejectedWrites resource="questionnaire" />
      <QueryView queries={[questionnaire]} skeleton={{ cardCount: 5 }}>
        {() => (
          <>
            <Question item={item} answer={answers[item.id]} onAnswer={answerItem} />
            <Row>
              <IconButton
                icon="arrow-back"
                label={t('questionnaire.previous')}
                disabled={index === 0}
                onPress={() => setVisitedIndex(index - 1)}
              />
              <Stack grow align="center">
                <IconText icon="cloud-done-outline" color="muted">
                  {t('questionnaire.saved')}
                </IconText>
              </Stack>
              <IconButton
                icon="arrow-forward"
                label={t('questionnaire.next')}
                disabled={index === lastReachableIndex}
                onPress={() => setVisitedIndex(index + 1)}
              />
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
