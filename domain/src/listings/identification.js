// What a renter needs at the roadside. None of it is public.
import { dayIn } from '../dates/index.js';
import { normalizeNumericText, textField } from '../input/index.js';
import { sharesPickupNotes } from '../trips/index.js';

export const IDENTIFICATION_LIMITS = { plate: 16, vin: 17, tireSize: 40, spareLocation: 200 };

const MAX_TYPED_LENGTH = 60;
const MIN_SERIAL_NUMBER_LENGTH = 4;

const codeField = (max) =>
  textField({ max }).overwrite((text) => normalizeNumericText(text).toUpperCase());

const plateField = codeField(IDENTIFICATION_LIMITS.plate)
  .overwrite((plate) => plate.replace(/[ ·•*.,]+/g, ' ').trim())
  .regex(/^[A-Z0-9 -]*$/, 'Use only the plate’s letters and digits.');

// Trailers built before 1981, and homemade ones, have a shorter number with any letters.
const vinField = codeField(MAX_TYPED_LENGTH)
  .overwrite((vin) => vin.replace(/^VIN[ :#]/, '').replace(/[ .:#*-]/g, ''))
  .regex(/^[A-Z0-9]*$/, { error: 'Use only the VIN’s letters and digits.', abort: true })
  .refine(
    ({ length }) =>
      length === 0 || (length >= MIN_SERIAL_NUMBER_LENGTH && length <= IDENTIFICATION_LIMITS.vin),
    { error: 'A VIN has 17 characters, or fewer on an old or homemade trailer.', abort: true },
  )
  .refine(
    (vin) => vin.length < IDENTIFICATION_LIMITS.vin || !/[IOQ]/.test(vin),
    'A VIN never has the letters I, O or Q. Check for a 1 or a 0.',
  );

const METRIC_TIRE_SIZE = /^(ST|LT)? ?(\d{3})[ /-]{0,3}(\d{2})[ /-]?([RDB])[ -]?(\d{2})/;

const tireSizeField = codeField(IDENTIFICATION_LIMITS.tireSize).overwrite((size) =>
  size.replace(METRIC_TIRE_SIZE, '$1$2/$3$4$5'),
);

export const IDENTIFICATION_FIELDS = {
  plate: plateField,
  vin: vinField,
  tireSize: tireSizeField,
  spareLocation: textField({ max: IDENTIFICATION_LIMITS.spareLocation }),
};

export const BLANK_IDENTIFICATION = { plate: '', vin: '', tireSize: '', spareLocation: '' };

export const summarizeIdentification = ({ plate, vin, tireSize, spareLocation }) =>
  [plate, tireSize].filter(Boolean).join(' · ') || vin || spareLocation || 'Not set';

/**
 * The part of `identification` that a trip shows: null outside acceptance to return, and the plate
 * and VIN (null until then) from the pickup day or an earlier pickup.
 */
export function getVisibleIdentification(identification, booking, now) {
  if (!sharesPickupNotes(booking)) return null;
  const isBeforePickupDay =
    booking.status === 'accepted' && dayIn(now, booking.timeZone) < booking.startDate;
  return isBeforePickupDay ? { ...identification, plate: null, vin: null } : identification;
}
