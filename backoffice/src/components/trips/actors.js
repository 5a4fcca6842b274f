import { formatParty, ROLE_NAMES } from '@towfolk/domain/staff';

/** "Sam Rivera (renter)", or "Support". */
export const nameActor = (trip, actor) =>
  trip[actor] ? `${trip[actor].name} (${formatParty(actor)})` : ROLE_NAMES[actor];
