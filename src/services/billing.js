import { AppError } from '../domain/errors';

/**
 * @typedef {'suggestions' | 'pass'} ProductKind
 * @typedef {{store: 'app_store' | 'google_play', kind: ProductKind, receipt: string}} Transaction
 *
 * @typedef {object} Billing
 * @property {() => Promise<{kind: ProductKind, store: string, displayPrice: string}[]>} products
 * @property {(kind: ProductKind, userId: string) => Promise<Transaction>} purchase Passes `userId`
 *   to the store as the account token. Rejects with an AppError whose code is `purchase_cancelled`,
 *   `purchase_pending`, `purchase_refused` or `timeout`.
 * @property {(userId: string) => Promise<Transaction[]>} restore Every purchase of the store account.
 * @property {(userId: string) => Promise<Transaction[]>} entitlements The paid purchases that are
 *   not finished. It never prompts the user.
 * @property {(transaction: Transaction) => Promise<void>} finish Called after the server's answer.
 */

async function rejectAsUnavailable() {
  throw new AppError('billing_unavailable', 'This build has no store billing library.');
}

/** @type {Billing} */
export const unavailableBilling = {
  products: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  entitlements: async () => [],
  finish: rejectAsUnavailable,
};
