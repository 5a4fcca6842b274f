import { normalizeNumericText } from '@towfolk/domain/input';
import { MaskedBox } from './TextBox';

const MASK = [...'(000) 000-0000'].map((slot) => (slot === '0' ? /\d/ : slot));
const US_DIGIT_COUNT = 10;

// Autofill and pasting bring the country code along; no area code starts with 1.
const withoutCountryCode = (text) => normalizeNumericText(text).replace(/^\D*1/, '');

/** A number that isn't from the US stays as typed, so that the schema refuses it. */
function getMask(text = '') {
  const isForeign = text.includes('+') || text.replace(/\D/g, '').length > US_DIGIT_COUNT;
  return isForeign ? text.split('').map(() => /./) : MASK;
}

export const PhoneBox = (props) => (
  <MaskedBox
    mask={getMask}
    clean={withoutCountryCode}
    placeholder="(555) 555-0100"
    inputMode="tel"
    autoComplete="tel"
    {...props}
  />
);
