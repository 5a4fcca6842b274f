import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { normalizeNumericText } from '../input/index.js';

export const ID_STATUSES = ['none', 'pending', 'verified', 'rejected'];

export const hasCompleteProfile = (user) => Boolean(user.name && user.phone);

/** "+15125550142" from a US number however it was typed, or undefined. */
export function parsePhone(typed) {
  const phone = parsePhoneNumberFromString(normalizeNumericText(typed), 'US');
  const isNorthAmerican = phone?.countryCallingCode === '1';
  return isNorthAmerican && /^[2-9]\d{9}$/.test(phone.nationalNumber) ? phone.number : undefined;
}

/** "(512) 555-0142" */
export const formatPhone = (phone) => parsePhoneNumberFromString(phone).formatNational();
