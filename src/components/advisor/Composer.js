import { useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useStyles } from '../../styles/AdvisorStyles';
import { IconButton, Row, Stack, Text, TextField } from '../common';
import { StarterQuestions } from './StarterQuestions';

const MAX_QUESTION_LENGTH = 1000;
const COUNTER_THRESHOLD = 800;

export function Composer({ initialText = '', isDisabled, isStreaming, onSend }) {
  const styles = useStyles();
  const { t } = useLocale();
  const [text, setText] = useState(initialText);
  const canSend = !isDisabled && !isStreaming;

  function sendText() {
    onSend(text.trim());
    setText('');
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
            onChangeText={setText}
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
