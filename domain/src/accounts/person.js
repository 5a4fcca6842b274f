import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { normalizeNumericText } from '../input/index.js';

export const ID_STATUSES = ['none', 'pending', 'verified', 'rejected'];

const NAME_TITLE = /^(mr|mrs|ms|dr|rev)\.?$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|md|phd|dds|dvm|esq)\.?$/i;
// A dot also separates the words of "Sam.Rivera", but not the initials of "J.R.".
const WORD_SEPARATOR = /[\s_()"“”]+|(?<=\p{L}{2})\.(?=\p{L})/u;

const splitName = (name) =>
  name.split(WORD_SEPARATOR).filter((word) => /\p{L}/u.test(word) && !NAME_TITLE.test(word));

/** The first name and last initial: "Sam R." for "Sam Rivera Jr." and for "Rivera, Sam". */
export function publicName(name) {
  const [beforeComma, afterComma = []] = name.split(',').map(splitName);
  const isLastNameFirst = beforeComma.length === 1;
  const givenNames = isLastNameFirst ? afterComma.filter((word) => !NAME_SUFFIX.test(word)) : [];
  const [firstName = '', ...otherNames] = [...givenNames, ...beforeComma];
  const lastName = otherNames.findLast((word) => !NAME_SUFFIX.test(word));
  return lastName ? `${firstName} ${lastName.match(/\p{L}/u)[0].toUpperCase()}.` : firstName;
}

export const hasCompleteProfile = (user) => Boolean(user.name && user.phone);

/** "+15125550142" from a US number however it was typed, or undefined. */
export function parsePhone(typed) {
  const phone = parsePhoneNumberFromString(normalizeNumericText(typed), 'US');
  const isNorthAmerican = phone?.countryCallingCode === '1';
  return isNorthAmerican && /^[2-9]\d{9}$/.test(phone.nationalNumber) ? phone.number : undefined;
}

/** "(512) 555-0142" */
export const formatPhone = (phone) => parsePhoneNumberFromString(phone).formatNational();
