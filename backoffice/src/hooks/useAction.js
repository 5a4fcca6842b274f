import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { refreshLiveQueries } from '../api/queryClient';
import { ignoreRepeatedClicks } from '../utils/ignoreRepeatedClicks';

export const showRefusal = ({ message }) =>
  notifications.show({ color: 'bad', message, autoClose: 8000 });

/**
 * A write that can't run twice at once. It stays pending until the page shows its result, then
 * announces `done`. A refusal refreshes the page too: it often means that another agent was first.
 */
export function useAction(save, { done, onDone, onError = showRefusal } = {}) {
  // `isPending` changes only with the next render, which a second click can precede.
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: (input) => save(input).finally(refreshLiveQueries),
    onSuccess(result, input) {
      if (done) notifications.show({ color: 'good', message: done });
      onDone?.(result, input);
    },
    onError,
    onSettled() {
      isRunning.current = false;
    },
  });

  function mutate(input) {
    if (isRunning.current) return;
    isRunning.current = true;
    ignoreRepeatedClicks();
    mutation.mutate(input);
  }

  return { ...mutation, mutate };
}
