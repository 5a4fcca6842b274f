/**
 * Wraps `pool` for the Socket.IO adapter, which calls `connect` only to get its LISTEN connection.
 * Calls `onListenerRestored` when the adapter receives events again after a gap.
 */
export function createRelayPool(pool, onListenerRestored) {
  let hasListener = false;
  let hasMissedEvents = false;

  function markListenerLost() {
    hasListener = false;
    hasMissedEvents = true;
  }

  async function connect() {
    // The adapter reconnects twice if the connection drops during its LISTEN query. A second
    // listener would take the publisher's connection, and a rejection would be retried forever.
    if (hasListener) return new Promise(() => {});
    hasListener = true;
    const client = await pool.connect().catch((error) => {
      markListenerLost();
      throw error;
    });
    client.once('end', () => {
      markListenerLost();
      // The adapter doesn't release a dropped connection.
      client.release(true);
    });
    // The adapter's own heartbeat soon causes a notification.
    if (hasMissedEvents) client.once('notification', onListenerRestored);
    return client;
  }

  return { connect, query: (text, values) => pool.query(text, values) };
}
