import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DiscardGuard } from '../components/app/DiscardGuard';
import { Button, FormGroup, FormTextField, IconText, Screen } from '../components/common';
import { DeleteReviewButton } from '../components/reviews/DeleteReviewButton';
import { StarInput } from '../components/reviews/Stars';
import { useLocale } from '../hooks/useLocale';
import { useSaveReview } from '../hooks/useReviews';

export function ReviewEditorScreen({ route }) {
  const { programmeId, review } = route.params;
  const { t } = useLocale();
  const saving = useSaveReview();
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: review ?? { rating: null, body: '' },
  });
  const publishReview = async (values) =>
    setIsFinished(await saving.run({ programmeId, ...values }));

  return (
    <Screen title={t('reviews.own')} gap="lg">
      <Controller
        control={control}
        name="rating"
        rules={{ required: t('form.required') }}
        render={({ field: { value, onChange }, fieldState }) => (
          <FormGroup label={t('reviews.ratingLabel')} error={fieldState.error?.message}>
            <StarInput value={value} onChange={onChange} />
          </FormGroup>
        )}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('reviews.bodyLabel')}
        placeholder={t('reviews.prompt')}
        multiline
        minLength={20}
        maxLength={1000}
      />
      <IconText icon="eye-outline" color="muted">
        {t('reviews.visibility')}
      </IconText>
      <Button
        label={t('reviews.publish')}
        isLoading={saving.isPending}
        onPress={handleSubmit(publishReview)}
      />
      {review && (
        <DeleteReviewButton programmeId={programmeId} onDeleted={() => setIsFinished(true)} />
      )}
      <DiscardGuard isDirty={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}
