import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

const RETRY_DELAY_MS = 60_000;

/**
 * Runs the idempotent `task` now, and whenever the app returns to the foreground or goes online.
 * The user did not start it, so a failure is retried rather than shown.
 */
export function useBackgroundTask(task) {
  useEffect(() => {
    let retryTimer;
    let isMounted = true;

    async function runTask() {
      clearTimeout(retryTimer);
      if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
      try {
        await task();
      } catch {
        if (isMounted) retryTimer = setTimeout(runTask, RETRY_DELAY_MS);
      }
    }

    const subscriptions = [focusManager.subscribe(runTask), onlineManager.subscribe(runTask)];
    runTask();
    return () => {
      isMounted = false;
      clearTimeout(retryTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [task]);
}
