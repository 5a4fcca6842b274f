import { useRef, useState } from 'react';
import { refresh } from '../api/queryClient';
import { showError, showSuccess } from '../services/toasts';

/**
 * A write that can't run twice at once. `run` gives its result, or undefined if it failed.
 * It refetches the `refreshes` subjects either way: a refusal often means that the screen was stale.
 * A failure is a toast, unless the screen shows `error` itself and sets `inlineError`.
 */
export function useAction(perform, { refreshes = [], success, onSuccess, inlineError } = {}) {
  const [state, setState] = useState({ busy: false, error: null });
  const running = useRef(false);

  async function run(...input) {
    if (running.current) return undefined;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      const result = await perform(...input);
      await refresh(...refreshes);
      setState({ busy: false, error: null });
      if (success) showSuccess(success);
      onSuccess?.(result);
      return result;
    } catch (error) {
      refresh(...refreshes);
      setState({ busy: false, error });
      if (!inlineError) showError(error);
      return undefined;
    } finally {
      running.current = false;
    }
  }

  const clearError = () => setState((current) => ({ ...current, error: null }));

  return { ...state, run, clearError };
}
