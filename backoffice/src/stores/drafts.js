import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from './session';

const useDrafts = create(
  persist(() => ({}), { name: 'towfolk.drafts', storage: createJSONStorage(() => sessionStorage) }),
);

const BLANK = { text: '' };

/**
 * An agent's unsent reply, which outlasts a reload and an expired session. Its id changes only with
 * its text, so sending it again after a lost answer makes no second message.
 */
export function useDraft(ticketId) {
  const key = `${useSession().email} ${ticketId}`;
  const write = (text) =>
    useDrafts.setState({ [key]: text ? { id: crypto.randomUUID(), text } : undefined });
  return [useDrafts((drafts) => drafts[key] ?? BLANK), write];
}

export const discardDrafts = () => useDrafts.setState({}, true);
