import { useRef, useState } from 'react';

import { useToast } from './useToast';

/**
 * Runs an async user action, one at a time. `run` resolves to whether it succeeded. A failure is
 * shown as a toast, unless `isErrorInline` says that the caller renders `error`.
 */
export function useAction(action, { isErrorInline } = {}) {
  const { showError } = useToast();
  const [state, setState] = useState({ isPending: false, error: null });
  const isRunning = useRef(false);

  async function run(argument) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setState({ isPending: true, error: null, argument });
    try {
      await action(argument);
      setState({ isPending: false, error: null, argument });
      return true;
    } catch (error) {
      setState({ isPending: false, error, argument });
      if (!isErrorInline) showError(error);
      return false;
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, run };
}
