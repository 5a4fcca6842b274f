import { formatCard, formatCardExpiry } from '@towfolk/domain/cards';
import { formatMoney } from '@towfolk/domain/format';
import { NEW_CARD_ID } from '../../hooks/usePayment';
import { makeStyles, radius, space } from '../../theme';
import { CardChoice, CheckRow, SubmitFooter } from '../form';
import { Sheet } from '../layout';
import { Button, IconDisc, LimitedFontScale, Notice, Row, Text } from '../ui';
import { CardFields, useTypedCard } from './CardFields';

function AmountStrip({ payment: { card, form }, amountCents }) {
  const typedCard = useTypedCard(form);
  return (
    <Row gap="md" style={useStyles().strip}>
      <IconDisc name="card" size={36} />
      <Text variant="strong" grow aria-live="polite">
        {(card ?? typedCard).brand ?? 'Credit or debit'}
      </Text>
      <Text variant="header">{formatMoney(amountCents)}</Text>
    </Row>
  );
}

function StoredCardChoice({ payment: { cards, card, selectCard } }) {
  if (cards.length === 0) return null;
  const options = cards.map((storedCard) => ({
    value: storedCard.id,
    label: formatCard(storedCard),
    detail: storedCard.expYear ? formatCardExpiry(storedCard) : 'This trip’s card',
    disabled: storedCard.isExpired,
  }));
  return (
    <CardChoice
      options={[...options, { value: NEW_CARD_ID, label: 'Another card' }]}
      value={card?.id ?? NEW_CARD_ID}
      onChange={selectCard}
    />
  );
}

/**
 * Takes a stored or typed card for `payment`, from usePayment; a typed one lives nowhere but in its
 * form. A refusal shows above the button, with the Button whose props `getRemedy(error)` may give.
 */
export function PaymentSheet({ payment, amountCents, actionTitle, note, getRemedy }) {
  const { error } = payment;
  const remedy = error && getRemedy?.(error);
  const footer = (
    <>
      {error && (
        <Notice tone="bad" message={error.message}>
          {remedy && (
            <Row>
              <Button kind="link" compact {...remedy} />
            </Row>
          )}
        </Notice>
      )}
      <SubmitFooter title={actionTitle} note={note} busy={payment.busy} onPress={payment.submit} />
    </>
  );
  return (
    <Sheet open={payment.isSheetOpen} onClose={payment.closeSheet} title="Payment" footer={footer}>
      <LimitedFontScale>
        <AmountStrip payment={payment} amountCents={amountCents} />
      </LimitedFontScale>
      <StoredCardChoice payment={payment} />
      {!payment.card && (
        <>
          <CardFields form={payment.form} />
          <CheckRow
            label="Save this card for next time"
            detail="Towfolk keeps only its brand, expiry and last four digits."
            value={payment.saveCard}
            onChange={payment.setSaveCard}
          />
        </>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
}));
