export * from './driveOffSteps.js';
export { UNBRAKED_LIMIT_LB } from './hookupChecks.js';
export * from './towCheck.js';
export * from './vehicle.js';
export * from './vehicleClasses.js';
export { BED_HITCH_IDS, getMinTonguePercent, isBedHitch, tonguePercentOf } from './weightChecks.js';
