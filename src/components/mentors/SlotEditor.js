import { useState } from 'react';

import { addDays, createAthensDate, getAthensDay } from '../../domain/athensTime';
import { useLocale } from '../../hooks/useLocale';
import { useCreateSlot, useDeleteSlot } from '../../hooks/useMentor';
import { useToggle } from '../../hooks/useToggle';
import { DateTimeFields } from '../calendar/DateTimeFields';
import {
  ActionSheet,
  Button,
  Card,
  IconButton,
  ListCard,
  ListRow,
  SectionTitle,
  Sheet,
  SheetError,
  Text,
} from '../common';

const DEFAULT_TIME = '18:00';

function NewSlotSheet({ onClose }) {
  const { t } = useLocale();
  const creation = useCreateSlot();
  const [startsAt, setStartsAt] = useState(() =>
    createAthensDate(addDays(getAthensDay(Date.now()), 1), DEFAULT_TIME),
  );

  async function publishSlot() {
    if (await creation.run(startsAt.toISOString())) onClose();
  }

  return (
    <Sheet title={t('slots.add')} onClose={onClose}>
      <Text color="muted">{t('slots.hint')}</Text>
      <DateTimeFields value={startsAt} onChange={setStartsAt} />
      <SheetError error={creation.error} />
      <Button label={t('slots.publish')} isLoading={creation.isPending} onPress={publishSlot} />
    </Sheet>
  );
}

export function SlotEditor({ slots }) {
  const { t, formatLongDay, formatTime, formatLongDayAndTime } = useLocale();
  const creationSheet = useToggle();
  const deletion = useDeleteSlot();
  const [slotToDelete, setSlotToDelete] = useState(null);
  const openSlots = slots.filter(({ state }) => state === 'open');
  return (
    <>
      <SectionTitle title={t('slots.title')}>
        <Button
          isCompact
          icon="add"
          label={t('deadline.new')}
          aria-label={t('slots.add')}
          onPress={creationSheet.open}
        />
      </SectionTitle>
      {openSlots.length === 0 ? (
        <Card>
          <Text color="muted">{t('slots.empty')}</Text>
        </Card>
      ) : (
        <ListCard>
          {openSlots.map((slot) => (
            <ListRow
              key={slot.id}
              icon="time-outline"
              title={formatLongDay(slot.startsAt)}
              subtitle={t('slots.time', { time: formatTime(slot.startsAt) })}
              trailing={
                <IconButton
                  icon="trash-outline"
                  color="muted"
                  label={t('common.removeNamed', { name: formatLongDayAndTime(slot.startsAt) })}
                  onPress={() => setSlotToDelete(slot)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {creationSheet.isOpen && <NewSlotSheet onClose={creationSheet.close} />}
      {slotToDelete && (
        <ActionSheet
          title={t('slots.delete')}
          message={formatLongDayAndTime(slotToDelete.startsAt)}
          confirmLabel={t('common.delete')}
          action={deletion}
          argument={slotToDelete.id}
          onClose={() => setSlotToDelete(null)}
        />
      )}
    </>
  );
}
