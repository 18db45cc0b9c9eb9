import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DiscardGuard } from '../components/app/DiscardGuard';
import { DateTimeFields } from '../components/calendar/DateTimeFields';
import {
  Banner,
  Button,
  ConfirmSheet,
  FormTextField,
  IconText,
  Screen,
} from '../components/common';
import { addDays, createAthensDate, getAthensDay } from '../domain/athensTime';
import { useDeadlineWrites } from '../hooks/useDeadlines';
import { useLocale } from '../hooks/useLocale';
import { useNow } from '../hooks/useNow';
import { useToggle } from '../hooks/useToggle';

const DEFAULT_TIME = '18:00';

export function DeadlineEditorScreen({ route }) {
  const { deadline, day } = route.params ?? {};
  const { t } = useLocale();
  const now = useNow();
  const { saveDeadline, deleteDeadline } = useDeadlineWrites();
  const deletionSheet = useToggle();
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: deadline
      ? { title: deadline.title, dueAt: new Date(deadline.dueAt) }
      : { title: '', dueAt: createAthensDate(day ?? addDays(getAthensDay(now), 1), DEFAULT_TIME) },
  });
  const { value: dueAt, onChange: setDueAt } = useController({ control, name: 'dueAt' }).field;

  function submitDeadline({ title }) {
    saveDeadline({ id: deadline?.id, title: title.trim(), dueAt: dueAt.toISOString() });
    setIsFinished(true);
  }

  function confirmDeletion() {
    deleteDeadline(deadline);
    deletionSheet.close();
    setIsFinished(true);
  }

  return (
    <Screen title={t(deadline ? 'deadline.edit' : 'deadline.add')} gap="lg">
      <FormTextField
        control={control}
        name="title"
        label={t('deadline.title')}
        placeholder={t('deadline.placeholder')}
        maxLength={120}
        autoFocus={!deadline}
        enterKeyHint="done"
      />
      <DateTimeFields value={dueAt} onChange={setDueAt} />
      {dueAt < now ? (
        <Banner tone="warning" message={t('deadline.inPast')} />
      ) : (
        <IconText icon="notifications-outline" color="muted">
          {t('deadline.reminderRule')}
        </IconText>
      )}
      <Button
        label={t('common.save')}
        disabled={isFinished}
        onPress={handleSubmit(submitDeadline)}
      />
      {deadline && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('deadline.delete')}
          onPress={deletionSheet.open}
        />
      )}
      {deletionSheet.isOpen && (
        <ConfirmSheet
          title={t('deadline.delete')}
          message={deadline.title}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={deletionSheet.close}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}
