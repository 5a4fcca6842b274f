import { AGENT_LIMIT_MESSAGE, MAX_AGENT_CENTS } from '@towfolk/domain/staff';
import { useIsLead } from '../stores/session';

/** Returns a function that says why this agent can't award or refund any of `amounts`, or null. */
export function useAgentLimit() {
  const isLead = useIsLead();
  return (...amounts) =>
    !isLead && Math.max(...amounts) > MAX_AGENT_CENTS ? AGENT_LIMIT_MESSAGE : null;
}
