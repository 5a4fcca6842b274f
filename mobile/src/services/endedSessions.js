import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { closeSession } from '../api/account';
import { createSavedStore, keepValidItems } from '../stores/createSavedStore';

// Sessions that were signed out of here, and that the server has yet to hear about.
const useEndedSessions = createSavedStore(
  'endedSessions',
  { tokens: [] },
  { schema: z.object({ tokens: keepValidItems(z.string()) }) },
);

async function close(token) {
  const failure = await closeSession(token).catch((error) => error);
  if (failure?.isTemporary) return;
  useEndedSessions.setState(({ tokens }) => ({ tokens: tokens.filter((one) => one !== token) }));
}

const closeAll = () => useEndedSessions.getState().tokens.forEach(close);

/** Ends a session on the server, and with it its push token: now, or when there is a connection. */
export function closeWhenPossible(token) {
  useEndedSessions.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  return close(token);
}

export function watchEndedSessions() {
  closeAll();
  return onlineManager.subscribe((online) => online && closeAll());
}
