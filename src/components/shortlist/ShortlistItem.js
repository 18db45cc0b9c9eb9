import { AccessibilityInfo } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { RADII, SPACING } from '../../styles/theme';
import { createStyleHook } from '../../styles/themeContext';
import { AdmissionFigures } from '../admission/AdmissionFigures';
import { Card, Divider, IconButton, Row, Stack, Text } from '../common';
import { ProgrammeRow } from '../programme/ProgrammeRow';

export function ShortlistItem({ programme, assessment, index, itemCount, onMove, onRemove }) {
  const styles = useStyles();
  const { t, describeProgramme } = useLocale();
  const name = describeProgramme(programme);

  function moveTo(newIndex) {
    onMove(index, newIndex);
    AccessibilityInfo.announceForAccessibility(
      t('shortlist.moved', { name, position: newIndex + 1 }),
    );
  }

  return (
    <Card testID="shortlist-item" gap="xs" style={styles.card}>
      <ProgrammeRow
        programme={programme}
        leading={
          <Stack align="center" justify="center" style={styles.position}>
            <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </Stack>
        }
      />
      <AdmissionFigures programme={programme} assessment={assessment} />
      <Divider />
      <Row>
        <IconButton
          icon="arrow-up"
          label={t('shortlist.moveUp', { name })}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('shortlist.moveDown', { name })}
          disabled={index === itemCount - 1}
          onPress={() => moveTo(index + 1)}
        />
        <Stack grow />
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('common.removeNamed', { name })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingVertical: SPACING.xs },
  position: { width: 36, height: 36, borderRadius: RADII.round, backgroundColor: colors.primary },
}));
