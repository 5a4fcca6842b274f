import { DEV_STAFF_EMAILS } from '../../dev/logins.js';
import { signInAsAgent } from './staff.js';

const [, LEAD_EMAIL] = DEV_STAFF_EMAILS;

export const signInAsLead = (servers) => signInAsAgent(servers, LEAD_EMAIL);

/** Returns a function that gives the cents by which each account has since moved, credits negative. */
export async function watchLedger(lead) {
  async function readBalances() {
    const { items } = await lead.get('/staff/ledger/balances');
    return items.map(({ account, balanceCents }) => [account, balanceCents]);
  }
  const initialCents = new Map(await readBalances());
  return async () =>
    Object.fromEntries(
      (await readBalances())
        .map(([account, cents]) => [account, cents - (initialCents.get(account) ?? 0)])
        .filter(([, cents]) => cents),
    );
}
