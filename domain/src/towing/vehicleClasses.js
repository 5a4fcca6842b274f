import { formatNumber, formatPounds } from '../format/index.js';

const defineClass = (name, plural, examples, towRangeLb) => ({
  name,
  plural,
  examples,
  towRangeLb,
});

/** `towRangeLb` spans the class's usual tow ratings. docs/towing.md lists the sources. */
export const VEHICLE_CLASSES = {
  car: defineClass('Car', 'cars', 'Corolla, Camry', [0, 2000]),
  small_suv: defineClass('Small SUV', 'small SUVs', 'RAV4, CR-V', [0, 4500]),
  minivan: defineClass('Minivan', 'minivans', 'Odyssey, Sienna', [1400, 3500]),
  mid_size_suv: defineClass('Mid-size SUV', 'mid-size SUVs', 'Highlander, Pilot', [1500, 5000]),
  full_size_suv: defineClass('Full-size SUV', 'full-size SUVs', 'Tahoe, Expedition', [5000, 9300]),
  mid_size_pickup: defineClass(
    'Mid-size pickup',
    'mid-size pickups',
    'Tacoma, Ranger',
    [2000, 7500],
  ),
  full_size_pickup: defineClass(
    'Full-size pickup',
    'full-size pickups',
    'F-150, Ram 1500',
    [5000, 14_000],
  ),
  heavy_duty_pickup: defineClass(
    'Heavy-duty pickup',
    'heavy-duty pickups',
    'F-250, Ram 2500',
    [10_000, 22_000],
  ),
};

const PICKUP_CLASS_IDS = ['mid_size_pickup', 'full_size_pickup', 'heavy_duty_pickup'];

/** Whether the vehicle's class rules out a gooseneck or fifth-wheel hitch. */
export const lacksTruckBed = ({ vehicleClass }) =>
  vehicleClass in VEHICLE_CLASSES && !PICKUP_CLASS_IDS.includes(vehicleClass);

/** The class that stands in for the vehicle's ratings. A typed tow rating overrides it. */
export const getEstimatingClass = ({ vehicleClass, towRatingLb }) =>
  towRatingLb == null ? VEHICLE_CLASSES[vehicleClass] : undefined;

/** The loaded weight above which the vehicle is over, or undefined if nothing is known. */
export const getMaxTowWeightLb = (vehicle) =>
  vehicle.towRatingLb ?? getEstimatingClass(vehicle)?.towRangeLb[1];

/** "1,500–5,000 lb" */
export const formatPoundRange = ([minLb, maxLb]) => `${formatNumber(minLb)}–${formatPounds(maxLb)}`;
