import { useForm } from 'react-hook-form';

import { useLocale } from '../../hooks/useLocale';
import { useSendReport } from '../../hooks/useModeration';
import { useToast } from '../../hooks/useToast';
import { Button, FormTextField, Sheet, SheetError, Text } from '../common';

/** `target` is `{reviewId}` or `{bookingId}`. */
export function ReportSheet({ title, target, onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const report = useSendReport();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });

  async function sendReport({ reason }) {
    if (!(await report.run({ ...target, reason }))) return;
    onClose();
    showSuccess(t('moderation.reported'));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{t('moderation.reportHint')}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('moderation.reason')}
        multiline
        maxLength={500}
      />
      <SheetError error={report.error} />
      <Button
        label={t('common.send')}
        isLoading={report.isPending}
        onPress={handleSubmit(sendReport)}
      />
    </Sheet>
  );
}
