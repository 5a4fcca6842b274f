import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { queryClient } from '../api/queryClient';

const SIGNED_OUT = { token: null, email: null, isLead: false, expired: false };

export const useSession = create(persist(() => SIGNED_OUT, { name: 'towfolk.staff' }));

export const useIsLead = () => useSession(({ isLead }) => isLead);

export const startSession = (session) => useSession.setState({ ...SIGNED_OUT, ...session });

export function endSession({ expired = false } = {}) {
  useSession.setState({ ...SIGNED_OUT, expired });
  queryClient.clear();
}
