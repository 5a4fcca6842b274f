export const ROLE_NAMES = { renter: 'Renter', owner: 'Host', staff: 'Support', system: 'Towfolk' };

/** "renter" or "host", for use inside a sentence. */
export const formatParty = (party) => ROLE_NAMES[party].toLowerCase();
