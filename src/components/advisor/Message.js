import { ActivityIndicator } from 'react-native';

import { findProgrammes } from '../../domain/catalogue';
import { getLatestCutoff } from '../../domain/cutoffs';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import { useStyles } from '../../styles/AdvisorStyles';
import { useTheme } from '../../styles/themeContext';
import { Card, ListCard, Row, Stack, Text } from '../common';
import { ProgrammeRow } from '../programme/ProgrammeRow';
import { Helplines } from './Helplines';

function AttachedProgrammes({ programmeIds }) {
  const { t, formatNumber } = useLocale();
  const programmes = findProgrammes(useCatalogue().data, programmeIds);
  if (programmes.length === 0) return null;
  return (
    <ListCard>
      {programmes.map((programme) => {
        const cutoff = getLatestCutoff(programme);
        return (
          <ProgrammeRow
            key={programme.id}
            testID="attached-programme"
            icon="school-outline"
            programme={programme}
          >
            {cutoff && (
              <Text variant="captionStrong">
                {t('cutoffs.ofYear', { year: cutoff.year })}: {formatNumber(cutoff.score)}
              </Text>
            )}
          </ProgrammeRow>
        );
      })}
    </ListCard>
  );
}

/** Renders `**bold**`, the only markup of a reply. */
function ReplyText({ content }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  if (content === '') {
    return (
      <Row>
        <ActivityIndicator color={colors.link} aria-hidden />
        <Text color="muted">{t('advisor.writing')}</Text>
      </Row>
    );
  }
  return (
    <Text selectable>
      {content.split('**').map((part, index) =>
        index % 2 === 1 ? (
          <Text key={index} variant="bodyStrong">
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

export function Message({ message: { role, content, programmeIds = [], isSafetyReply } }) {
  const styles = useStyles();
  const isUser = role === 'user';
  return (
    <Stack gap="sm" style={styles.message}>
      <Card style={[styles.bubble, isUser ? styles.userBubble : styles.assistantBubble]}>
        {isUser ? (
          <Text color="onPrimary" selectable>
            {content}
          </Text>
        ) : (
          <ReplyText content={content} />
        )}
      </Card>
      {programmeIds.length > 0 && <AttachedProgrammes programmeIds={programmeIds} />}
      {!isUser && isSafetyReply && <Helplines />}
    </Stack>
  );
}
