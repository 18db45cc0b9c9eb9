import { createContext, use } from 'react';

export const AppScopeContext = createContext(null);
export const AccountScopeContext = createContext(null);

/** @returns {Awaited<ReturnType<import('../store/appScope').openAppScope>>} */
export function useAppScope() {
  return use(AppScopeContext);
}

/** @returns {Awaited<ReturnType<import('../store/accountScope').openAccountScope>>} */
export function useAccountScope() {
  return use(AccountScopeContext);
}

/** @returns {import('../services/createServices').Services} */
export function useServices() {
  return useAppScope().services;
}
