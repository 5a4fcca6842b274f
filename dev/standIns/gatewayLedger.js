import pg from 'pg';
import { createDevTable } from '../databases.js';

const CREATE = `create table if not exists dev.gateway_ledger (
    seq bigserial, key text primary key, kind text not null, booking_id text not null,
    amount_cents integer not null, ref text, ok boolean not null, outcome jsonb not null);
  create index if not exists gateway_ledger_ref on dev.gateway_ledger (ref)`;

const INSERT = `insert into dev.gateway_ledger (key, kind, booking_id, amount_cents, ref, ok, outcome)
  values ($1, $2, $3, $4, $5, $6, $7)`;

const INSERT_RETURN = `insert into dev.gateway_ledger (key, kind, booking_id, amount_cents, ref, ok, outcome)
  select key || ' return', 'payout_return', booking_id, amount_cents, ref, true, outcome
  from dev.gateway_ledger where key = $1 on conflict do nothing`;

const MOVED = `select kind, sum(amount_cents)::integer as cents
  from dev.gateway_ledger where ref = $1 and ok group by kind`;

const LIST = `select booking_id as "bookingId", kind, amount_cents as "amountCents"
  from dev.gateway_ledger where ok and booking_id = coalesce($1, booking_id) order by seq`;

async function findOutcome(client, key) {
  const { rows } = await client.query('select outcome from dev.gateway_ledger where key = $1', [
    key,
  ]);
  return rows[0]?.outcome ?? null;
}

async function enter(client, kind, { key, bookingId, amountCents, ref }, decide) {
  const moved = { authorize: 0, capture: 0, void: 0, refund: 0 };
  for (const row of (await client.query(MOVED, [ref])).rows) moved[row.kind] = row.cents;
  const outcome = decide(moved);
  await client.query(INSERT, [
    key,
    kind,
    bookingId,
    amountCents,
    kind === 'authorize' ? outcome.ref : ref,
    outcome.ok,
    outcome,
  ]);
  return outcome;
}

/** The test gateway's memory. It has its own connections, as a real gateway has its own database. */
export async function openGatewayLedger(connectionString) {
  await createDevTable(connectionString, CREATE);
  const pool = new pg.Pool({
    connectionString,
    max: 4,
    allowExitOnIdle: true,
    application_name: 'test gateway',
  });
  // A lost connection fails the call that uses it; unheard, it would also end the process.
  const ignoreLoss = () => {};
  pool.on('error', ignoreLoss).on('connect', (client) => client.on('error', ignoreLoss));

  return {
    /** Enters `decide(moved)` as the key's outcome, unless the key already has one. */
    async enterOnce(kind, request, decide) {
      const client = await pool.connect();
      try {
        await client.query('begin');
        await client.query('select pg_advisory_xact_lock(hashtext($1))', [request.ref]);
        const outcome =
          (await findOutcome(client, request.key)) ?? (await enter(client, kind, request, decide));
        await client.query('commit');
        client.release();
        return outcome;
      } catch (error) {
        client.release(error);
        throw error;
      }
    },
    enterReturn: (payoutKey) => pool.query(INSERT_RETURN, [payoutKey]),
    find: (key) => findOutcome(pool, key),
    /** The calls that moved or held money, oldest first: all, or one booking's. */
    list: async (bookingId) => (await pool.query(LIST, [bookingId])).rows,
    close: () => pool.end(),
  };
}
