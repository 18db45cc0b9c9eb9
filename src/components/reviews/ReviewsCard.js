import { useState } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useCommunity, useReviews } from '../../hooks/useReviews';
import { useToggle } from '../../hooks/useToggle';
import { Button, Card, Divider, IconButton, QueryView, Row, Stack, Tag, Text } from '../common';
import { ReportSheet } from '../mentors/ReportSheet';
import { LockedCard } from '../store/LockedCard';
import { Stars } from './Stars';

const PAGE_SIZE = 4;

/** How many mentors and reviews a department has. It is visible without a pass. */
export function CommunityCounts({ programmeId }) {
  const { t } = useLocale();
  const { data } = useCommunity(programmeId);
  if (!data) return null;
  return (
    <Row wrap>
      <Tag icon="chatbox-outline" label={t('reviews.count', { count: data.reviewCount })} />
      <Tag icon="people-outline" label={t('booking.mentorCount', { count: data.mentorCount })} />
    </Row>
  );
}

function Review({ review }) {
  const { t, formatDate } = useLocale();
  const reportSheet = useToggle();
  return (
    <Stack gap="xs">
      <Divider />
      <Row>
        <Stack grow>
          <Stars rating={review.rating} />
          <Text variant="caption" color="muted">
            {review.authorName ?? t('reviews.anonymous')} · {formatDate(review.createdAt)}
          </Text>
        </Stack>
        <IconButton
          icon="flag-outline"
          color="muted"
          label={t('moderation.reportReview')}
          onPress={reportSheet.open}
        />
      </Row>
      <Text>{review.body}</Text>
      {reportSheet.isOpen && (
        <ReportSheet
          title={t('moderation.reportReview')}
          target={{ reviewId: review.id }}
          onClose={reportSheet.close}
        />
      )}
    </Stack>
  );
}

export function ReviewsCard({ programmeId }) {
  const { t, formatRating } = useLocale();
  const reviews = useReviews(programmeId);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  if (reviews.isLocked) {
    return (
      <LockedCard title={t('reviews.title')} message={t('reviews.locked')}>
        <CommunityCounts programmeId={programmeId} />
      </LockedCard>
    );
  }
  return (
    <QueryView
      queries={[reviews]}
      inlineTitle={t('reviews.title')}
      skeleton={{ cardCount: 1, bodyHeight: 64 }}
    >
      {({ averageRating, reviewCount, items }) => (
        <Card title={t('reviews.title')}>
          {reviewCount === 0 ? (
            <Text color="muted">{t('reviews.empty')}</Text>
          ) : (
            <Row wrap>
              <Text variant="title">{formatRating(averageRating)}</Text>
              <Stars rating={averageRating} />
              <Text variant="caption" color="muted">
                {t('reviews.count', { count: reviewCount })}
              </Text>
            </Row>
          )}
          {items.slice(0, shownCount).map((review) => (
            <Review key={review.id} review={review} />
          ))}
          {items.length > shownCount && (
            <Button
              variant="link"
              label={t('reviews.more')}
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}
