export const TRAILER_TYPE_IDS = [
  'car_hauler',
  'enclosed',
  'flatbed',
  'equipment',
  'gooseneck',
  'dump',
  'utility',
  'boat',
  'horse',
  'snowmobile',
  'motorcycle',
  'other',
];
export const HITCH_IDS = ['ball_2in', 'ball_2_5_16in', 'gooseneck', 'fifth_wheel', 'pintle'];
export const BRAKE_IDS = ['none', 'electric', 'surge'];
export const PLUG_IDS = ['flat_4', 'flat_5', 'way_7'];
