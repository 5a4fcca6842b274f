import { formatPrice } from '@towfolk/domain/format';
import { MAX_AGENT_CENTS } from '@towfolk/domain/staff';
import { isLead } from '../config/leads.js';
import { forbidden } from '../http/refusal.js';

/** Pass a trip's refunds as their sum, so that splitting one doesn't pass the limit. */
export function assertWithinAgentLimit(settings, staffEmail, amountCents) {
  if (amountCents <= MAX_AGENT_CENTS || isLead(settings, staffEmail)) return;
  const message = `Only a lead can award or refund more than ${formatPrice(MAX_AGENT_CENTS)} on a trip.`;
  throw forbidden('lead_only', message);
}
