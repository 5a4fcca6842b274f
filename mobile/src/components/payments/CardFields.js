import { describeCard } from '@towfolk/domain/cards';
import { useWatch } from 'react-hook-form';
import { Field, MaskedBox } from '../form';
import { Row } from '../ui';

const DIGIT = /\d/;
const EXPIRY_MASK = [DIGIT, DIGIT, '/', DIGIT, DIGIT];
const ZIP_LENGTH = 5;

const digitsOf = (text) => text.replace(/\D/g, '');
const digitMask = (length, gaps = []) =>
  Array.from({ length }, (_, place) => (gaps.includes(place) ? [' ', DIGIT] : DIGIT)).flat();

function numberMask(text = '') {
  const { maxLength, gaps } = describeCard(digitsOf(text));
  return digitMask(maxLength, gaps);
}

// "3" and "1/" can only be months with a leading zero, and autofill gives four-digit years.
const tidyExpiry = (text) =>
  text.replace(/^([2-9]|1(?=\D))/, '0$1').replace(/^(\d\d)\D*20(\d\d)$/, '$1$2');

export const useTypedCard = ({ control }) =>
  describeCard(digitsOf(useWatch({ control, name: 'number' })));

export function CardFields({ form }) {
  const { cvcLength } = useTypedCard(form);
  const shared = { form, as: MaskedBox, inputMode: 'numeric', autoCorrect: false };
  const leadsTo = (name) => ({ returnKeyType: 'next', onSubmitEditing: () => form.setFocus(name) });
  return (
    <>
      <Field
        {...shared}
        {...leadsTo('expiry')}
        name="number"
        label="Card number"
        placeholder="1234 1234 1234 1234"
        autoComplete="cc-number"
        mask={numberMask}
      />
      <Row align="flex-start" gap="md">
        <Field
          {...shared}
          {...leadsTo('cvc')}
          grow
          name="expiry"
          label="Expiry"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          mask={EXPIRY_MASK}
          clean={tidyExpiry}
        />
        <Field
          {...shared}
          {...leadsTo('zip')}
          grow
          name="cvc"
          label="CVC"
          placeholder={`${cvcLength} digits`}
          autoComplete="cc-csc"
          mask={digitMask(cvcLength)}
        />
      </Row>
      <Field
        {...shared}
        name="zip"
        label="Billing ZIP"
        placeholder={`${ZIP_LENGTH} digits`}
        autoComplete="postal-code"
        mask={digitMask(ZIP_LENGTH)}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
