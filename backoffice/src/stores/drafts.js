import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from './session';

const useDrafts = create(
  persist(() => ({}), { name: 'towfolk.drafts', storage: createJSONStorage(() => sessionStorage) }),
);

const BLANK = { text: '' };

/**
 * An agent's unsent reply, which outlasts a reload and a sign-out. It keeps its id until it is
 * emptied, so sending it again after a lost answer delivers only what was added.
 */
export function useDraft(ticketId) {
  const key = `${useSession().email} ${ticketId}`;
  const draft = useDrafts((drafts) => drafts[key] ?? BLANK);
  const write = (text) =>
    useDrafts.setState({ [key]: text ? { id: draft.id ?? crypto.randomUUID(), text } : undefined });
  return [draft, write];
}
