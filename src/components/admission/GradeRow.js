import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { MAX_GRADE, parseGrade } from '../../domain/grades';
import { useLocale } from '../../hooks/useLocale';
import { FONTS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { ProgressBar, Row, Stack, Text, TextField } from '../common';

const DRAG_THRESHOLD = 10;

function isInvalidGrade(text) {
  return text.trim() !== '' && parseGrade(text) === null;
}

/** A grade that is typed, or dragged along its bar. `onChange` gets null for empty text. */
export function GradeRow({ subject, grade, onChange }) {
  const { t, formatGrade } = useLocale();
  const [draft, setDraft] = useState(null);
  const [barWidth, setBarWidth] = useState(1);
  const label = t(`subjects.${subject}`);
  const text = draft ?? (grade === undefined ? '' : formatGrade(grade));
  const isInvalid = isInvalidGrade(text);
  const getGradeAt = (x) =>
    Math.round(Math.min(Math.max(x / barWidth, 0), 1) * MAX_GRADE * 10) / 10;

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => setDraft(formatGrade(getGradeAt(x))),
    onDeactivate: ({ x, canceled }) => {
      setDraft(null);
      if (!canceled) onChange(getGradeAt(x));
    },
  });

  function changeText(newText) {
    setDraft(newText);
    if (!isInvalidGrade(newText)) onChange(parseGrade(newText));
  }

  return (
    <Stack>
      <Row gap="lg">
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <Stack
            grow
            gap="xs"
            justify="center"
            collapsable={false}
            style={styles.bar}
            onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
          >
            <Text>{label}</Text>
            <ProgressBar fraction={(parseGrade(text) ?? 0) / MAX_GRADE} />
          </Stack>
        </GestureDetector>
        <TextField
          label={label}
          isLabelHidden
          inputMode="decimal"
          placeholder="0–20"
          maxLength={5}
          selectTextOnFocus
          value={text}
          onChangeText={changeText}
          onBlur={() => isInvalid || setDraft(null)}
          style={styles.input}
          frameStyle={styles.inputFrame}
        />
      </Row>
      {isInvalid && (
        <Text variant="caption" color="danger" role="alert">
          {t('admission.invalidGrade')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET },
  inputFrame: { width: 76, paddingHorizontal: 0 },
  input: {
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.bold,
    textAlign: 'center',
  },
});
