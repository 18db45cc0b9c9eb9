import { useLocale } from '../../hooks/useLocale';
import { useBlocks, useUnblockMentor } from '../../hooks/useModeration';
import { Button, ListCard, ListRow, QueryView, Sheet, SheetError, Text } from '../common';

export function BlockedMentorsSheet({ onClose }) {
  const { t } = useLocale();
  const blocks = useBlocks();
  const unblock = useUnblockMentor();
  return (
    <Sheet title={t('moderation.blocked')} onClose={onClose}>
      <SheetError error={unblock.error} />
      <QueryView queries={[blocks]} skeleton={{ cardCount: 1 }}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t('moderation.noBlocks')}</Text>
          ) : (
            <ListCard>
              {items.map(({ mentorId, displayName }) => (
                <ListRow
                  key={mentorId}
                  title={displayName}
                  trailing={
                    <Button
                      variant="secondary"
                      isCompact
                      label={t('moderation.unblock')}
                      onPress={() => unblock.run(mentorId)}
                    />
                  }
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Sheet>
  );
}
