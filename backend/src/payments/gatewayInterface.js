import { pathToFileURL } from 'node:url';
import { z } from 'zod';

export const GATEWAY_METHODS = [
  'saveCard',
  'authorize',
  'capture',
  'void',
  'refund',
  'savePayoutAccount',
  'payout',
  'find',
];

/** A gateway's messages are stored and shown, and could quote the numbers that it was sent. */
export const redactNumbers = (text) => text.replace(/\d(?:[ .-]?\d){2,}|\0/g, '…').slice(0, 200);

const successSchema = z.object({ ok: z.literal(true), ref: z.string().min(1) });
const failureSchema = z.object({
  ok: z.literal(false),
  reason: z.string().min(1).overwrite(redactNumbers),
});

export const outcomeSchema = z.discriminatedUnion('ok', [successSchema, failureSchema]);

/** `retryLater` says that the charge hasn't settled yet, and leaves the key unused. */
export const refundOutcomeSchema = z.discriminatedUnion('ok', [
  successSchema,
  failureSchema.extend({ retryLater: z.boolean().optional() }),
]);

/** Creates the gateway by calling the default export of the module at `modulePath`. */
export async function loadGateway(modulePath, environment) {
  const { default: createGateway } = await import(pathToFileURL(modulePath));
  if (typeof createGateway !== 'function') {
    throw new Error(
      `The default export of ${modulePath} must be a function: see docs/payments.md.`,
    );
  }
  const gateway = await createGateway(environment);
  const missingMethods = GATEWAY_METHODS.filter(
    (method) => typeof gateway?.[method] !== 'function',
  );
  if (missingMethods.length) {
    throw new Error(
      `The gateway in ${modulePath} lacks ${missingMethods.join(', ')}: see docs/payments.md.`,
    );
  }
  return gateway;
}
