// Post offices and census places that are a base, campus, park or mail plant, and not a town.
const FACILITY_NAME = new RegExp(
  [
    /\b(afb|arb|air force|army|arsenal|barracks|base|jber|jbphh|jbsa|mcbh|naval|nawc|usaf)\b/,
    /\b(proving ground|missile range|firing range|space center|navy yard|police dept)$/,
    /\b(annex|fac|facility|stock yards|state university|mobile home park|return service)$/,
    /. (university|national park|national pk|natl pk)$/,
    /^(ault|hickam|hurlburt|mccutcheon) field$|^dhs$/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'i',
);

// Bases whose names read like a town's. A name also covers its census parts, such as "Fort Polk South".
const BASES_BY_STATE = {
  AK: ['Fort Greely', 'Fort Wainwright'],
  AL: ['Fort Rucker'],
  AZ: ['Fort Huachuca'],
  CA: ['Camp Pendleton', 'Fort Irwin', 'Lemoore Station'],
  CO: ['Fort Carson'],
  GA: ['Fort Benning', 'Fort Stewart', 'Kings Bay'],
  HI: ['Camp H M Smith', 'Fort Shafter', 'M C B H Kaneohe Bay'],
  IL: ['Great Lakes'],
  KS: ['Fort Leavenworth', 'Fort Riley'],
  KY: ['Fort Campbell', 'Fort Knox'],
  LA: ['Fort Polk'],
  MD: ['Fort George G Mead', 'Fort Meade', 'Patuxent River'],
  MO: ['Fort Leonard Wood'],
  NC: ['Camp Lejeune', 'Cherry Point', 'Fort Bragg', 'Tarawa Terrace'],
  NJ: ['Cherry Hill Mall', 'Fort Dix', 'Fort Monmouth'],
  NY: ['Fort Drum', 'Fort Hamilton', 'Fort Wadsworth', 'West Point'],
  OK: ['Fort Sill'],
  PR: ['Fort Buchanan'],
  SC: ['Parris Island'],
  TX: ['Fort Bliss', 'Fort Hood'],
  VA: ['Fort Belvoir', 'Fort Eustis', 'Fort Lee', 'Fort Monroe', 'Fort Myer', 'Quantico Station'],
  WA: ['Camp Murray'],
};

export const isFacility = ({ city, state }) =>
  FACILITY_NAME.test(city) || (BASES_BY_STATE[state] ?? []).some((base) => city.startsWith(base));
