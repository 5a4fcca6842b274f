import { parsePhoneNumberFromString } from 'libphonenumber-js';

export const ID_STATUSES = ['none', 'pending', 'verified', 'rejected'];

const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

/** What the public sees of a name: "Sam R." */
export function publicName(name) {
  const [first, ...rest] = name.trim().split(/[\s,]+/);
  const last = rest.findLast((word) => word && !NAME_SUFFIX.test(word));
  return last ? `${first} ${[...last][0].toUpperCase()}.` : first;
}

export const hasCompleteProfile = (user) => Boolean(user.name && user.phone);

/** "+15125550142" from a US number however it was typed, or undefined. */
export function parsePhone(typed) {
  const phone = parsePhoneNumberFromString(typed, 'US');
  const isNorthAmerican = phone?.countryCallingCode === '1';
  return isNorthAmerican && /^[2-9]\d{9}$/.test(phone.nationalNumber) ? phone.number : undefined;
}

/** "(512) 555-0142" */
export const formatPhone = (phone) => parsePhoneNumberFromString(phone).formatNational();
