import { sql } from 'drizzle-orm';
import { joinConversation } from './support/chat.js';
import { useTestApi } from './support/testApi.js';
import { requestedTrip, requestTrip } from './support/trips.js';
import { waitUntil } from './support/waitUntil.js';

const api = useTestApi();

const waitForBlockedSessions = (sessionCount) =>
  waitUntil(`${sessionCount} sessions wait for a lock`, async () => {
    const { rowCount } = await api.database.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount >= sessionCount;
  });

// An acceptance locks the owner's inbox, then the rival's conversation. A message does the reverse.
test('an acceptance and a rival’s message that deadlock both succeed', async () => {
  const { owner, listing, booking } = await requestedTrip(api);
  const rival = await api.signUp();
  const { conversationId } = await requestTrip(rival, listing);
  const rivalChat = await joinConversation(rival, conversationId);

  const pendingReplies = await api.database.transaction(async (tx) => {
    await tx.execute(sql`select from inbox_groups where user_id = ${owner.id} for update`);
    const acceptance = Promise.resolve(owner.post(`/bookings/${booking.id}/accept`));
    await waitForBlockedSessions(1);
    const message = rivalChat.say('Any news?');
    await waitForBlockedSessions(2);
    return [acceptance, message];
  });

  expect(await Promise.all(pendingReplies)).toMatchObject([{ status: 200 }, { text: 'Any news?' }]);
});
