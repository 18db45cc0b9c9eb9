import { useLocale } from '../../hooks/useLocale';
import { Button, Card, IconText, Row, Tag, Text } from '../common';

/** `displayPrice` is undefined while the product cannot be bought. */
export function ProductCard({ kind, displayPrice, isOwned, ...buttonProps }) {
  const { t } = useLocale();
  const isPass = kind === 'pass';
  const { name, term, features, note } = t(`store.${kind}`, { returnObjects: true });
  const label = displayPrice ? t('store.buy', { price: displayPrice }) : t('store.notAvailable');
  return (
    <Card isHighlighted={isPass} gap="sm">
      <Row justify="space-between" wrap>
        <Text variant={isPass ? 'title' : 'heading'} role="heading">
          {name}
        </Text>
        <Tag tone={isPass ? 'warning' : 'link'} label={term} />
      </Row>
      {features.map((feature) => (
        <IconText
          key={feature}
          variant="body"
          icon="checkmark-circle"
          iconColor={isPass ? 'warning' : 'link'}
        >
          {feature}
        </IconText>
      ))}
      <Text variant="caption" color="muted">
        {note}
      </Text>
      {isOwned ? (
        <Row>
          <Tag tone="success" icon="checkmark" label={t('store.owned')} />
        </Row>
      ) : (
        <Button
          {...buttonProps}
          variant={isPass ? 'primary' : 'secondary'}
          label={label}
          aria-label={`${name}: ${label}`}
          disabled={buttonProps.disabled || !displayPrice}
        />
      )}
    </Card>
  );
}
