import { Fragment } from 'react';

import { Banner, Button, QueryView, Screen, Text } from '../components/common';
import { EntitlementList } from '../components/store/EntitlementList';
import { ProductCard } from '../components/store/ProductCard';
import { useEntitlements } from '../hooks/useEntitlements';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLocale } from '../hooks/useLocale';
import { useProducts, usePurchase, useRestorePurchases } from '../hooks/usePurchases';
import { useToast } from '../hooks/useToast';

const UNSETTLED_CODES = ['purchase_pending', 'purchase_unconfirmed'];

function PurchaseOutcome({ error }) {
  const { describeError } = useLocale();
  if (UNSETTLED_CODES.includes(error.code))
    return <Banner tone="warning" icon="hourglass-outline" message={describeError(error)} />;
  return (
    <Banner
      tone={error.code === 'purchase_cancelled' ? 'link' : 'danger'}
      message={describeError(error)}
    />
  );
}

export function StoreScreen() {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const entitlements = useEntitlements();
  const products = useProducts();
  const purchase = usePurchase();
  const restoration = useRestorePurchases();

  async function buyProduct(kind) {
    if (await purchase.run(kind)) showSuccess(t('store.purchased'));
  }

  async function restorePurchases() {
    if (await restoration.run()) showSuccess(t('store.restored'));
  }

  function renderProducts({ ownsSuggestions, availableStores }) {
    // A product is offered only if the server can verify its receipt.
    const offers = products.data?.filter(({ store }) => availableStores.includes(store)) ?? [];
    return (
      <>
        {!products.isPending && offers.length === 0 && (
          <Banner tone="warning" message={t('errors.billing_unavailable')} />
        )}
        {Object.entries({ pass: entitlements.hasPass, suggestions: ownsSuggestions }).map(
          ([kind, isOwned]) => {
            const error = !isOwned && purchase.argument === kind && purchase.error;
            return (
              <Fragment key={kind}>
                <ProductCard
                  kind={kind}
                  displayPrice={offers.find((offer) => offer.kind === kind)?.displayPrice}
                  isOwned={isOwned}
                  isLoading={
                    products.isLoading || (purchase.isPending && purchase.argument === kind)
                  }
                  disabled={
                    !isOnline || purchase.isPending || UNSETTLED_CODES.includes(error?.code)
                  }
                  onPress={() => buyProduct(kind)}
                />
                {error && <PurchaseOutcome error={error} />}
              </Fragment>
            );
          },
        )}
        <EntitlementList />
        <Button
          variant="link"
          label={t('store.restore')}
          isLoading={restoration.isPending}
          onPress={restorePurchases}
        />
        <Text variant="caption" color="muted" align="center">
          {t('store.askParent')}
        </Text>
      </>
    );
  }

  return (
    <Screen
      title={t('store.title')}
      headerContent={<Text color="onHeader">{t('store.subtitle')}</Text>}
      queries={[entitlements, products]}
    >
      <QueryView queries={[entitlements]} skeleton={{ cardCount: 2, bodyHeight: 140 }}>
        {renderProducts}
      </QueryView>
    </Screen>
  );
}
