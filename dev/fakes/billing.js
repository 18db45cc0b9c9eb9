import { AppError } from '../../src/domain/errors';
import { unavailableBilling } from '../../src/services/billing';

const STORAGE_KEY = 'dev.transactions';
const STORE = 'app_store';
const SAMPLE_PRODUCTS = [
  { kind: 'pass', store: STORE, displayPrice: '24,99 €' },
  { kind: 'suggestions', store: STORE, displayPrice: '4,99 €' },
];
const ERROR_CODES = {
  refusal: 'purchase_refused',
  timeout: 'timeout',
  cancelled: 'purchase_cancelled',
  pending: 'purchase_pending',
};

/** A `Billing` whose transactions survive a restart, as a real store's do. */
export function createFakeBilling({ storage, createId }, getOutcome) {
  const readTransactions = async () => JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');

  async function saveTransaction(transaction) {
    const transactions = { ...(await readTransactions()), [transaction.receipt]: transaction };
    await storage.setItem(STORAGE_KEY, JSON.stringify(transactions));
  }

  async function listTransactions(userId) {
    return Object.values(await readTransactions()).filter(
      (transaction) => transaction.userId === userId,
    );
  }

  return {
    products: async () =>
      getOutcome() === 'unavailable' ? unavailableBilling.products() : SAMPLE_PRODUCTS,
    async purchase(kind, userId) {
      const outcome = getOutcome();
      if (outcome !== 'success')
        throw new AppError(ERROR_CODES[outcome], `The configured outcome is ${outcome}.`);
      const transaction = {
        store: STORE,
        kind,
        userId,
        receipt: `dev:${kind}:${userId}:${createId()}:${Date.now()}`,
      };
      await saveTransaction(transaction);
      return transaction;
    },
    restore: listTransactions,
    entitlements: async (userId) =>
      (await listTransactions(userId)).filter(({ isFinished }) => !isFinished),
    finish: (transaction) => saveTransaction({ ...transaction, isFinished: true }),
  };
}
