import { useLocale } from '../../hooks/useLocale';
import { useDeleteReview } from '../../hooks/useReviews';
import { useToggle } from '../../hooks/useToggle';
import { ActionSheet, Button } from '../common';

export function DeleteReviewButton({ programmeId, onDeleted }) {
  const { t } = useLocale();
  const deletion = useDeleteReview();
  const sheet = useToggle();
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('reviews.delete')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ActionSheet
          title={t('reviews.delete')}
          message={t('reviews.deleteMessage')}
          confirmLabel={t('common.delete')}
          action={deletion}
          argument={programmeId}
          onSuccess={onDeleted}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
