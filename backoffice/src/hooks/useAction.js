import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { refreshLiveQueries } from '../api/queryClient';

export const showRefusal = ({ message }) =>
  notifications.show({ color: 'bad', message, autoClose: 8000 });

/**
 * A write. It stays pending until the page shows its result, then announces `done`.
 * A refusal refreshes the page too, since it often means that another agent was first.
 */
export const useAction = (save, { done, onDone, onError = showRefusal } = {}) =>
  useMutation({
    mutationFn: (input) => save(input).finally(refreshLiveQueries),
    onSuccess(result, input) {
      if (done) notifications.show({ color: 'good', message: done });
      onDone?.(result, input);
    },
    onError,
  });
