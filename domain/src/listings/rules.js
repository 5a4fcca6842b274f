const EVERY_TYPES_RULES = [
  'Return it empty and swept clean.',
  'Stay within the weight capacity.',
  'Strap down every load.',
  'Lock the coupler when parked.',
  'Paved and gravel roads only.',
  'No hazardous materials.',
  'Ask before leaving the state.',
];

const RULES_BY_TYPE = {
  enclosed: ['No screws or nails in the walls.'],
  car_hauler: ['Tie down all four wheels.'],
  dump: ['Raise the bed only on level ground.', 'No wet concrete or hot asphalt.'],
  equipment: ['Chain machines at all four corners.'],
  boat: ['Rinse it with fresh water after a launch.'],
  horse: ['Muck it out before you return it.'],
  snowmobile: ['Rinse off the road salt.'],
};

const COMMON_RULES = [...Object.values(RULES_BY_TYPE).flat(), ...EVERY_TYPES_RULES];

/** The rules to offer at a tap, the type's own first. */
export const commonRulesFor = (type) => [...(RULES_BY_TYPE[type] ?? []), ...EVERY_TYPES_RULES];

/** A listing's rules are one text, a rule to a line. This parts the common ones from the owner's words. */
export function splitRules(rules) {
  const lines = rules.split('\n');
  return {
    common: lines.filter((line) => COMMON_RULES.includes(line)),
    own: lines.filter((line) => !COMMON_RULES.includes(line)).join('\n'),
  };
}

export const joinRules = ({ common, own }) => [...common, own.trim()].join('\n');
