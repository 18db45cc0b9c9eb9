import { useLocale } from '../../hooks/useLocale';
import { useBlockMentor } from '../../hooks/useModeration';
import { useToast } from '../../hooks/useToast';
import { ActionSheet } from '../common';

export function BlockSheet({ mentorId, onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  return (
    <ActionSheet
      title={t('moderation.blockMentor')}
      message={t('moderation.blockMessage')}
      confirmLabel={t('moderation.block')}
      action={useBlockMentor()}
      argument={mentorId}
      onSuccess={() => showSuccess(t('moderation.blockDone'))}
      onClose={onClose}
    />
  );
}
