import pg from 'pg';
import { databaseNameOf, withServerOf } from '../../../dev/databases.js';
import { waitUntil } from '../support/waitUntil.js';

const SHORT_GATEWAY_TIMEOUT_MS = 200;

const createPendingPromise = () => new Promise(() => {});

/** Each fault takes the intercepted gateway call. No fault lets the server see an outcome. */
export const GATEWAY_FAULTS = {
  'SIGKILL before': (cluster, { pid }) => cluster.findServer(pid).kill(),
  'SIGKILL after': async (cluster, { execute, pid }) => {
    await execute();
    await cluster.findServer(pid).kill();
  },
  'a timeout after': (_cluster, { execute }) => execute(),
};

/**
 * Runs `action(fault)` with one of GATEWAY_FAULTS armed for the next gateway call of `method`.
 * `fault.hasOccurred` becomes true when that call arrives.
 */
export async function withGatewayFault(cluster, { faultName, method }, action) {
  const fault = { hasOccurred: false };
  let injection;
  cluster.gateway.interceptNext(method, (call) => {
    fault.hasOccurred = true;
    injection = GATEWAY_FAULTS[faultName](cluster, call);
    return createPendingPromise();
  });
  if (faultName === 'a timeout after') {
    await cluster.runOnEveryServer('setGatewayTimeout', { timeoutMs: SHORT_GATEWAY_TIMEOUT_MS });
  }
  try {
    await action(fault);
  } finally {
    cluster.gateway.clearInterceptors();
    await injection;
    await cluster.runOnEveryServer('setGatewayTimeout');
  }
}

function setAllowConnections({ databaseUrl }, isAllowed) {
  const name = pg.escapeIdentifier(databaseNameOf(databaseUrl));
  return withServerOf(databaseUrl, (server) =>
    server.query(`alter database ${name} allow_connections ${isAllowed}`),
  );
}

/** Terminates the servers' connections to the cluster's own database. They can reconnect at once. */
export async function dropConnections(cluster) {
  const sessions =
    await cluster.queryRows(`select pid, pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  const pids = sessions.map(({ pid }) => pid);
  await waitUntil('the terminated sessions have exited', async () => {
    const rows = await cluster.queryRows('select from pg_stat_activity where pid = any($1)', [
      pids,
    ]);
    return rows.length === 0;
  });
}

/** Runs `action` while the servers have no database connection and can't open one. */
export async function withDatabaseOutage(cluster, action) {
  await setAllowConnections(cluster, false);
  try {
    await dropConnections(cluster);
    return await action();
  } finally {
    await setAllowConnections(cluster, true);
  }
}

/** Runs `action` while the SMTP server refuses connections. */
export async function withSmtpOutage({ mailSink }, action) {
  await mailSink.close();
  try {
    return await action();
  } finally {
    await mailSink.reopen();
  }
}
