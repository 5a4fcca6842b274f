import { findEmailAddresses } from './emailAddresses.js';
import { findPhoneNumbers } from './phoneNumbers.js';

const HIDDEN_PHONE = '[phone hidden]';
const HIDDEN_EMAIL = '[e-mail hidden]';

/** Folds look-alike characters into ASCII, one for one, so that positions stay the same. */
const plainForm = (text) =>
  text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u2060\ufeff]|\ufe0f|\u20e3/g, ' ')
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase());

function hide(text, find, label) {
  let masked = '';
  let position = 0;
  for (const { start, end } of find(plainForm(text))) {
    masked += text.slice(position, start) + label;
    position = end;
  }
  return masked + text.slice(position);
}

/** Replaces phone numbers and e-mail addresses, disguised ones too, in linear time. */
export const maskContacts = (text) =>
  hide(hide(text, findEmailAddresses, HIDDEN_EMAIL), findPhoneNumbers, HIDDEN_PHONE);

export const hasContacts = (text) => maskContacts(text) !== text;

/** Masked text in parts; those at odd places stand for what was hidden. */
export const splitAtMasks = (text) => text.split(/(\[(?:phone|e-mail) hidden\])/);

export const wasMasked = (text) => splitAtMasks(text).length > 1;
