export const ROLE_NAMES = { renter: 'Renter', owner: 'Owner', staff: 'Support', system: 'Towfolk' };

/** "Sam Rivera (renter)", or "Support". */
export const nameActor = (trip, actor) =>
  trip[actor] ? `${trip[actor].name} (${actor})` : ROLE_NAMES[actor];
