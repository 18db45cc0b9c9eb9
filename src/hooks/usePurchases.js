import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { postReceipt } from '../api/entitlements';
import { AppError } from '../domain/errors';
import { useAction } from './useAction';
import { useBackgroundTask } from './useBackgroundTask';
import { useLocale } from './useLocale';
import { useAccountScope, useServices } from './useScope';
import { useToast } from './useToast';

/** Returns a function that has the server verify transactions. It rejects if none is granted. */
function useRedeemTransactions() {
  const { http, queryClient } = useAccountScope();
  const { billing } = useServices();

  return useCallback(
    async (transactions) => {
      const errors = [];
      for (const transaction of transactions) {
        try {
          queryClient.setQueryData(['entitlements'], await postReceipt(http, transaction));
          // An unfinished transaction is redeemed again at the next start, so no payment is lost.
          await billing.finish(transaction);
        } catch (error) {
          errors.push(error);
          if (error.code === 'purchase_revoked') await billing.finish(transaction);
        }
      }
      if (errors.length === transactions.length) throw errors[0];
      queryClient.invalidateQueries();
    },
    [http, queryClient, billing],
  );
}

export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.products(),
    retry: false,
    meta: { isTransient: true },
  });
}

export function usePurchase() {
  const { billing } = useServices();
  const { userId } = useAccountScope();
  const redeemTransactions = useRedeemTransactions();

  async function purchaseProduct(kind) {
    const transaction = await billing.purchase(kind, userId);
    await redeemTransactions([transaction]).catch((error) => {
      const isUnanswered = !error.status || error.status >= 500;
      throw isUnanswered ? new AppError('purchase_unconfirmed', error.message) : error;
    });
  }

  return useAction(purchaseProduct, { isErrorInline: true });
}

export function useRestorePurchases() {
  const { billing } = useServices();
  const { userId } = useAccountScope();
  const redeemTransactions = useRedeemTransactions();

  return useAction(async () => {
    const transactions = await billing.restore(userId);
    if (transactions.length === 0)
      throw new AppError('nothing_to_restore', 'The store listed no transaction.');
    await redeemTransactions(transactions);
  });
}

/** Completes the purchases that were paid for but not confirmed by the server. */
export function useInterruptedPurchases() {
  const { t } = useLocale();
  const { billing } = useServices();
  const { userId } = useAccountScope();
  const { showSuccess } = useToast();
  const redeemTransactions = useRedeemTransactions();

  useBackgroundTask(
    useCallback(async () => {
      const transactions = await billing.entitlements(userId);
      if (transactions.length === 0) return;
      await redeemTransactions(transactions);
      showSuccess(t('store.purchased'));
    }, [billing, userId, redeemTransactions, showSuccess, t]),
  );
}
