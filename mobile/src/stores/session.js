import { z } from 'zod';
import { createSavedStore } from './createSavedStore';

const signedInSchema = z.object({
  token: z.string(),
  user: z.looseObject({ id: z.string(), name: z.string() }),
});

export const useSession = createSavedStore(
  'session',
  { token: null, user: null, expired: false },
  { schema: signedInSchema, partialize: ({ token, user }) => ({ token, user }) },
);

/** The signed-in person, or null for a guest. */
export const useViewer = () => useSession((session) => session.user);

export const startSession = ({ token, user }) =>
  useSession.setState({ token, user, expired: false });

/** `expired` means that the server ended it, not the person. */
export const endSession = ({ expired = false } = {}) =>
  useSession.setState({ token: null, user: null, expired });

export const updateViewer = (user) =>
  useSession.setState((session) => (session.user?.id === user.id ? { user } : session));

/** Calls `listener` when a person's session ends, however it ends. Returns the unsubscriber. */
export const onSessionEnded = (listener) =>
  useSession.subscribe(({ user }, previous) => {
    if (previous.user && user?.id !== previous.user.id) listener();
  });
