import { useEntitlements } from '../../hooks/useEntitlements';
import { useLocale } from '../../hooks/useLocale';
import { ListCard, ListRow, QueryView } from '../common';

/** What the account owns, and until when. `children` are further rows. */
export function EntitlementList({ children }) {
  const { t, formatDate } = useLocale();
  const entitlements = useEntitlements();
  const { hasPass } = entitlements;

  function renderEntitlement({ kind, purchasedAt, expiresAt, isActive }) {
    const isCurrent = isActive && (expiresAt === null || hasPass);
    const subtitle = expiresAt
      ? t(isCurrent ? 'store.validUntil' : 'store.expiredOn', { date: formatDate(expiresAt) })
      : t('store.suggestions.term');
    return (
      <ListRow
        key={kind + purchasedAt}
        icon={isCurrent ? 'checkmark-circle' : 'time-outline'}
        tone={isCurrent ? 'success' : 'muted'}
        title={t(`store.${kind}.name`)}
        subtitle={subtitle}
      />
    );
  }

  return (
    <QueryView
      queries={[entitlements]}
      inlineTitle={t('store.purchases')}
      skeleton={{ cardCount: 1 }}
    >
      {({ items, ownsSuggestions, quota }) => (
        <ListCard>
          {items.map(renderEntitlement)}
          <ListRow
            icon="ticket-outline"
            title={t(hasPass || ownsSuggestions ? 'store.messages' : 'store.freeTier')}
            subtitle={t('store.quota', quota)}
          />
          {children}
        </ListCard>
      )}
    </QueryView>
  );
}
