// What any trailer may have, each as `{ id: label }` in the order to offer them.
export const HITCHES = {
  ball_2in: '2″ ball',
  ball_2_5_16in: '2-5/16″ ball',
  gooseneck: 'Gooseneck',
  fifth_wheel: 'Fifth wheel',
  pintle: 'Pintle',
};

export const BRAKES = { none: 'None', electric: 'Electric', surge: 'Surge' };

export const PLUGS = { flat_4: '4-flat', flat_5: '5-flat', way_7: '7-way' };

export const GEAR = {
  straps: 'Ratchet straps',
  chains: 'Chains and binders',
  spare_tire: 'Spare tire',
  wheel_chocks: 'Wheel chocks',
  coupler_lock: 'Coupler lock',
  ball_mount: 'Ball mount',
  plug_adapter: 'Plug adapter',
  moving_blankets: 'Moving blankets',
  hand_truck: 'Hand truck',
  toolbox: 'Toolbox',
};

export const HITCH_IDS = Object.keys(HITCHES);
export const BRAKE_IDS = Object.keys(BRAKES);
export const PLUG_IDS = Object.keys(PLUGS);
export const GEAR_IDS = Object.keys(GEAR);
