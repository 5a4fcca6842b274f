import { z } from 'zod';
import { digitsField, normalizeNumericText, textField } from '../input/index.js';

export const MAX_DELIVERY_ADDRESS_LENGTH = 200;
export const MISSING_STREET_MESSAGE = 'Enter the street address, like 12 Oak St.';
export const MISSING_ZIP_MESSAGE = 'Enter the 5-digit ZIP code.';

const FINAL_COUNTRY = /,? (?:u\.?s\.?(?:a\.?)?|united states(?: of america)?\.?)$/i;
const FINAL_ZIP = /(?:^|,? )(\d{5})(?:[ -]?\d{4})?\.?$/;
// Five digits after one of these are a unit's or a road's number.
const FINAL_NUMBER_LABEL = /(?:#|\b(?:apt|box|lot|ste|suite|unit|cr|county (?:road|rd))\.?)$/i;
const POST_OFFICE_BOX = /^(?:p\.? ?o\.?|post office) ?box\b/i;

/** A ZIP+4 is cut to its first five digits. */
export const zipField = digitsField(/^\d{5}(?:\d{4})?$/, MISSING_ZIP_MESSAGE).overwrite((digits) =>
  digits.slice(0, 5),
);

const joinAddressLines = (text) =>
  text.split(/[\n,]/).map(normalizeNumericText).filter(Boolean).join(', ');

/** Typed or pasted `text` as one line, without its country and its `zip`, which may be undefined. */
export function splitAddressZip(text) {
  const line = joinAddressLines(text).replace(FINAL_COUNTRY, '');
  const match = FINAL_ZIP.exec(line);
  const address = line.slice(0, match?.index);
  return match && !FINAL_NUMBER_LABEL.test(address)
    ? { address, zip: match[1] }
    : { address: line };
}

export const deliveryAddressField = textField({
  max: MAX_DELIVERY_ADDRESS_LENGTH,
  required: MISSING_STREET_MESSAGE,
}).refine(
  (text) => !POST_OFFICE_BOX.test(text),
  'A trailer can’t go to a PO box. Enter the street address.',
);

/** Why a typed address and ZIP code contradict each other, or null. */
export function describeZipMismatch({ deliveryAddress, deliveryZip }) {
  const { zip } = splitAddressZip(deliveryAddress ?? '');
  return zip && deliveryZip && zip !== deliveryZip
    ? `The address ends in ${zip}, but the ZIP code is ${deliveryZip}.`
    : null;
}

/** Checkout's address form. */
export const destinationSchema = z
  .object({ deliveryAddress: deliveryAddressField, deliveryZip: zipField })
  .superRefine((destination, context) => {
    const message = describeZipMismatch(destination);
    if (message) context.addIssue({ code: 'custom', path: ['deliveryZip'], message });
  });
