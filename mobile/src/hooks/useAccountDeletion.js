import { useQuery } from '@tanstack/react-query';
import { fetchClosingPreview } from '../api/account';
import { bookingKeys } from '../api/keys';
import { deleteAccount } from '../services/account';
import { useAction } from './useAction';

export const useClosingPreview = () =>
  useQuery({
    queryKey: bookingKeys.closingPreview,
    queryFn: fetchClosingPreview,
    staleTime: 0,
  });

export const useAccountDeletion = (userId, onSuccess) =>
  useAction(() => deleteAccount(userId), {
    refreshes: [bookingKeys.subject],
    success: 'Your account is deleted',
    onSuccess,
  });
