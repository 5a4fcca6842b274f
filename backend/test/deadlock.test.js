import { sql } from 'drizzle-orm';
import { startConversation } from './support/chat.js';
import { useTestApi } from './support/testApi.js';
import { waitUntil } from './support/waitUntil.js';

const api = useTestApi();

const waitForBlockedSessions = (sessionCount) =>
  waitUntil(`${sessionCount} sessions wait for a lock`, async () => {
    const { rowCount } = await api.database.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event in ('transactionid', 'tuple')`,
    );
    return rowCount >= sessionCount;
  });

// A message locks the recipient's notification, then their user row. A deletion does the reverse.
test('a message and its recipient’s account deletion that deadlock both finish', async () => {
  const { renter, owner } = await startConversation(api);
  await owner.say('It’s free on Friday.');

  const pendingReplies = await api.database.transaction(async (tx) => {
    await tx.execute(sql`select from notifications where user_id = ${renter.id} for update`);
    const message = owner.say('Any news?');
    await waitForBlockedSessions(1);
    const deletion = Promise.resolve(renter.delete('/me'));
    await waitForBlockedSessions(2);
    return [message, deletion];
  });

  const [messageReply, deletionReply] = await Promise.all(pendingReplies);
  // If PostgreSQL aborts the message's transaction, its retry finds the conversation closed.
  expect([undefined, 'conversation_closed']).toContain(messageReply.error?.code);
  expect(deletionReply.status).toBe(204);
});
