import { cardFormSchema } from '@towfolk/domain/cards';
import { formatMoney } from '@towfolk/domain/format';
import { useEffect, useEffectEvent } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showError } from '../../services/toasts';
import { makeStyles, radius, space } from '../../theme';
import { Sheet } from '../layout';
import { Button, IconDisc, IconLine, LimitedFontScale, Notice, Row, Text } from '../ui';
import { CardFields, useTypedCard } from './CardFields';

const NO_CARD = { number: '', expiry: '', cvc: '', zip: '' };

function AmountStrip({ form, amountCents }) {
  const { brand } = useTypedCard(form);
  return (
    <Row gap="md" style={useStyles().strip}>
      <IconDisc name="card" size={36} />
      <Text variant="strong" grow aria-live="polite">
        {brand ?? 'Credit or debit'}
      </Text>
      <Text variant="header">{formatMoney(amountCents)}</Text>
    </Row>
  );
}

/**
 * Takes a card and hands it to `pay(card)`; the card lives nowhere but in this form. A refusal shows
 * above the button, with the Button whose props `remedyFor(error)` may give.
 */
export function PaymentSheet({
  open,
  onClose,
  amountCents,
  actionTitle,
  note,
  pay,
  onPaid,
  refreshes,
  remedyFor,
}) {
  const online = useOnline();
  const form = useSchemaForm(cardFormSchema, {
    defaultValues: NO_CARD,
    save: pay,
    refreshes,
    inlineError: true,
    onSuccess(result) {
      form.reset();
      onClose();
      onPaid?.(result);
    },
  });
  const remedy = form.error && remedyFor?.(form.error);

  // The sheet can be dismissed while `pay` is pending, which hides its inline error.
  const showErrorIfClosed = useEffectEvent((error) => {
    if (!open) showError(error);
  });
  useEffect(() => {
    if (form.error) showErrorIfClosed(form.error);
  }, [form.error]);

  const footer = (
    <>
      {form.error && (
        <Notice tone="bad" message={form.error.message}>
          {remedy && (
            <Row>
              <Button kind="link" compact {...remedy} />
            </Row>
          )}
        </Notice>
      )}
      <Button title={actionTitle} busy={form.busy} disabled={!online} onPress={form.submit} />
      <Text variant="caption" color="muted" center>
        {online ? note : 'Paying needs a connection.'}
      </Text>
    </>
  );
  return (
    <Sheet open={open} onClose={onClose} title="Payment" footer={footer}>
      <LimitedFontScale>
        <AmountStrip form={form} amountCents={amountCents} />
      </LimitedFontScale>
      <CardFields form={form} />
      <IconLine icon="lock-closed" iconColor="good">
        Towfolk keeps only the brand and last four digits.
      </IconLine>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
}));
