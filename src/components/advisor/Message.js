import { ActivityIndicator } from 'react-native';

import { findProgrammes } from '../../domain/catalogue';
import { getLatestCutoff } from '../../domain/cutoffs';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useLocale } from '../../hooks/useLocale';
import { useToggle } from '../../hooks/useToggle';
import { useStyles } from '../../styles/AdvisorStyles';
import { useTheme } from '../../styles/themeContext';
import { Button, Card, ListCard, Row, Stack, Text } from '../common';
import { ProgrammeRow } from '../programme/ProgrammeRow';
import { Helplines } from './Helplines';

// More cards would push the reply off the screen.
const COLLAPSED_CARD_COUNT = 2;

function AttachedProgrammes({ programmeIds }) {
  const { t, describeCutoff } = useLocale();
  const programmes = findProgrammes(useCatalogue().data, programmeIds);
  const expansion = useToggle();
  const shownProgrammes = expansion.isOpen ? programmes : programmes.slice(0, COLLAPSED_CARD_COUNT);
  const hiddenCount = programmes.length - shownProgrammes.length;
  if (programmes.length === 0) return null;
  return (
    <ListCard>
      {shownProgrammes.map((programme) => {
        const cutoff = getLatestCutoff(programme);
        return (
          <ProgrammeRow
            key={programme.id}
            testID="attached-programme"
            icon="school-outline"
            programme={programme}
          >
            {cutoff && <Text variant="captionStrong">{describeCutoff(cutoff)}</Text>}
          </ProgrammeRow>
        );
      })}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          isCompact
          icon="chevron-down"
          label={t('advisor.moreProgrammes', { count: hiddenCount })}
          onPress={expansion.open}
        />
      )}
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
