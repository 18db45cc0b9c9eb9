import { useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useStyles } from '../../styles/AdvisorStyles';
import { IconButton, Row, Stack, Text, TextField } from '../common';
import { StarterQuestions } from './StarterQuestions';

const MAX_QUESTION_LENGTH = 1000;
const COUNTER_THRESHOLD = 800;
const EMPTY_QUESTION = { text: '' };

/** `draft` is a prefilled `{text, programmeId}`. Clearing the text also drops the programme. */
export function Composer({ draft = EMPTY_QUESTION, isDisabled, isStreaming, onSend }) {
  const styles = useStyles();
  const { t } = useLocale();
  const [question, setQuestion] = useState(draft);
  const { text } = question;
  const canSend = !isDisabled && !isStreaming;

  function sendText() {
    onSend({ ...question, text: text.trim() });
    setQuestion(EMPTY_QUESTION);
  }

  return (
    <>
      {canSend && text === '' && <StarterQuestions onAsk={onSend} />}
      {text.length >= COUNTER_THRESHOLD && (
        <Text variant="caption" color="muted" align="right">
          {text.length} / {MAX_QUESTION_LENGTH}
        </Text>
      )}
      <Row align="flex-end">
        <Stack grow>
          <TextField
            label={t('advisor.inputLabel')}
            isLabelHidden
            placeholder={t('advisor.placeholder')}
            multiline
            rows={text === '' ? 1 : undefined}
            maxLength={MAX_QUESTION_LENGTH}
            readOnly={isDisabled}
            aria-disabled={isDisabled}
            value={text}
            onChangeText={(newText) =>
              setQuestion(newText === '' ? EMPTY_QUESTION : { ...question, text: newText })
            }
            style={styles.input}
            frameStyle={styles.inputFrame}
          />
        </Stack>
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          background="primary"
          size={50}
          label={t('common.send')}
          disabled={!canSend || text.trim() === ''}
          onPress={sendText}
        />
      </Row>
    </>
  );
}
