import { MaskedBox } from './TextBox';

const MASK = [...'(000) 000-0000'].map((slot) => (slot === '0' ? /\d/ : slot));

// Autofill and pasting bring the country code along; no area code starts with 1.
const withoutCountryCode = (text) => text.replace(/^\D*1/, '');

export const PhoneBox = (props) => (
  <MaskedBox
    mask={MASK}
    clean={withoutCountryCode}
    placeholder="(555) 555-0100"
    inputMode="tel"
    autoComplete="tel"
    {...props}
  />
);
