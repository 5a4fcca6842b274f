export const nameParty = (party, { role, otherPerson }) =>
  party === role ? 'You' : otherPerson.name;
