import { AGENT_LIMIT_MESSAGE, MAX_AGENT_CENTS } from '@towfolk/domain/staff';
import { isLead } from '../config/leads.js';
import { forbidden } from '../http/refusal.js';

/** Pass a trip's refunds as their sum, so that splitting one doesn't pass the limit. */
export function assertWithinAgentLimit(settings, staffEmail, amountCents) {
  if (amountCents <= MAX_AGENT_CENTS || isLead(settings, staffEmail)) return;
  throw forbidden('lead_only', AGENT_LIMIT_MESSAGE);
}
