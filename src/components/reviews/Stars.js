import { useLocale } from '../../hooks/useLocale';
import { Icon, IconButton, Row } from '../common';

const RATINGS = [1, 2, 3, 4, 5];

function getStarIcon(position, rating) {
  if (rating >= position - 0.25) return 'star';
  return rating >= position - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ rating }) {
  const { t, formatNumber } = useLocale();
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={t('reviews.rating', { rating: formatNumber(rating) })}
    >
      {RATINGS.map((position) => (
        <Icon key={position} name={getStarIcon(position, rating)} size={16} color="warning" />
      ))}
    </Row>
  );
}

export function StarInput({ value, onChange }) {
  const { t } = useLocale();
  return (
    <Row role="radiogroup">
      {RATINGS.map((rating) => (
        <IconButton
          key={rating}
          role="radio"
          aria-checked={rating === value}
          icon={getStarIcon(rating, value)}
          color="warning"
          background={rating <= value ? 'warningSurface' : 'surface'}
          label={t('reviews.rating', { rating })}
          onPress={() => onChange(rating)}
        />
      ))}
    </Row>
  );
}
