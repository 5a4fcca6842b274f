import { useMutation, useQuery } from '@tanstack/react-query';
import { accountKeys } from '../api/keys';
import { changeNotificationSetting, fetchNotificationSettings } from '../api/notifications';
import { queryClient } from '../api/queryClient';
import { showError } from '../services/toasts';

const queryKey = accountKeys.notificationSettings;

const show = ({ kind, channel, enabled }) =>
  queryClient.setQueryData(
    queryKey,
    (settings) => settings && { ...settings, [kind]: { ...settings[kind], [channel]: enabled } },
  );

/** `change({ kind, channel, enabled })` shows at once, is saved in order, and is undone if that fails. */
export function useNotificationSettings() {
  const query = useQuery({ queryKey, queryFn: fetchNotificationSettings });
  const { mutate } = useMutation({
    mutationFn: (setting) => changeNotificationSetting(setting),
    scope: { id: queryKey.join() },
    networkMode: 'always',
    async onMutate(setting) {
      await queryClient.cancelQueries({ queryKey });
      show(setting);
    },
    onError(error, setting) {
      show({ ...setting, enabled: !setting.enabled });
      queryClient.invalidateQueries({ queryKey });
      showError(error);
    },
  });
  return { query, change: mutate };
}
