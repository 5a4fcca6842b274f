import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { SettingsError } from '../config/settings.js';

const METHODS = ['authorize', 'capture', 'void', 'refund', 'savePayoutAccount', 'payout', 'find'];

/** A gateway's words are stored and shown, and could quote the numbers that it was sent. */
export const withoutNumbers = (text) => text.replace(/\d(?:[ .-]?\d){2,}|\0/g, '…').slice(0, 200);

export const outcomeSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), ref: z.string().min(1) }),
  z.object({ ok: z.literal(false), reason: z.string().min(1).overwrite(withoutNumbers) }),
]);

/** Makes the gateway with the default export of the operator's module. */
export async function loadGateway(path, environment) {
  const { default: createGateway } = await import(pathToFileURL(path));
  const gateway = await createGateway(environment);
  const missing = METHODS.filter((method) => typeof gateway[method] !== 'function');
  if (missing.length) {
    throw new SettingsError(
      `The gateway in ${path} lacks ${missing.join(', ')}: see docs/payments.md.`,
    );
  }
  return gateway;
}
