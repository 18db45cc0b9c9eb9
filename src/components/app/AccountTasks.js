import { useAccountSync } from '../../hooks/useAccountSync';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useCelebrations } from '../../hooks/useCelebrations';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useInterruptedPurchases } from '../../hooks/usePurchases';

/** Runs the work of a signed-in account that belongs to no screen. */
export function AccountTasks() {
  useAccountSync();
  useInterruptedPurchases();
  useCelebrations();
  // These two are cached before any screen asks for them, so that those screens open offline.
  useCatalogue();
  useEntitlements();
  return null;
}
