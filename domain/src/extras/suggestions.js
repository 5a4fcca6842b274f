import { GEAR } from '../catalog/index.js';

const EXTRA_NAMES = {
  ...GEAR,
  tarp: 'Tarp',
  dolly: 'Furniture dolly',
  cargo_net: 'Cargo net',
  wheel_straps: 'Wheel straps',
  transom_straps: 'Transom straps',
  soft_ties: 'Soft-loop tie-downs',
  loading_ramps: 'Loading ramps',
  shovel: 'Shovel and rake',
  hay_bags: 'Hay bags',
  shavings: 'Fresh shavings',
  sled_cover: 'Sled cover',
  brake_controller: 'Plug-in brake controller',
};

const DAILY_EXTRAS = ['dolly', 'hand_truck', 'loading_ramps', 'brake_controller'];

const EXTRAS_BY_TYPE = {
  car_hauler: ['wheel_straps', 'straps', 'wheel_chocks'],
  enclosed: ['straps', 'dolly', 'hand_truck', 'moving_blankets'],
  flatbed: ['straps', 'chains', 'tarp', 'loading_ramps'],
  equipment: ['chains', 'straps', 'wheel_chocks'],
  gooseneck: ['chains', 'straps', 'tarp'],
  dump: ['tarp', 'straps', 'loading_ramps', 'shovel'],
  utility: ['straps', 'tarp', 'cargo_net', 'dolly'],
  boat: ['transom_straps', 'wheel_chocks'],
  horse: ['hay_bags', 'shavings', 'wheel_chocks'],
  snowmobile: ['straps', 'sled_cover'],
  motorcycle: ['soft_ties', 'straps'],
  other: ['straps', 'tarp'],
};

const listHookupExtras = ({ hitch, brakes }) => [
  hitch?.startsWith('ball') && 'ball_mount',
  brakes === 'electric' && 'brake_controller',
  'plug_adapter',
];

/** `{ name, per }` for what suits a listing, less what it already includes or offers. */
export function listExtraSuggestions(listing) {
  const { type, gear, specs, extras } = listing;
  const offeredNames = extras.map(({ name }) => name.trim().toLowerCase());
  return [...EXTRAS_BY_TYPE[type ?? 'other'], ...listHookupExtras(listing)]
    .filter((id) => id && !gear.includes(id) && !specs[id])
    .map((id) => ({ name: EXTRA_NAMES[id], per: DAILY_EXTRAS.includes(id) ? 'day' : 'trip' }))
    .filter(({ name }) => !offeredNames.includes(name.toLowerCase()));
}
