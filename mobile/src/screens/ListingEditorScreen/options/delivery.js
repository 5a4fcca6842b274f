import { describeDelivery, typedDeliveryField } from '@towfolk/domain/delivery';
import { formatCount, formatPrice } from '@towfolk/domain/format';
import { priceDelivery } from '@towfolk/domain/pricing';
import { useState } from 'react';
import { SwitchRow } from '../../../components/form';
import { IconLine, ListRow, Row, RowGroup } from '../../../components/ui';
import { EditorField } from '../components/EditorField';

const BLANK_DELIVERY = { radiusMi: '', baseCents: '', perMileCents: '' };

const TERMS = [
  {
    icon: 'swap-horizontal-outline',
    title: 'One price for both drives',
    detail:
      'Miles count once, in a straight line between ZIP codes. Set a rate that covers drop-off and collection.',
  },
  {
    icon: 'hand-left-outline',
    title: 'You confirm every delivery',
    detail: 'It is never booked instantly, and you hand the trailer over in person.',
  },
];

const parseDelivery = ({ values }) => typedDeliveryField.safeParse(values.delivery).data;

function describeExample(terms) {
  const distanceMi = Math.ceil(terms.radiusMi / 2);
  const price = formatPrice(priceDelivery({ ...terms, distanceMi }));
  return `For ${formatCount(distanceMi, 'mile')}, you get ${price}.`;
}

function DeliveryFields({ form }) {
  const typed = form.values.delivery;
  const terms = parseDelivery(form);
  // Switching delivery off and on again restores what was typed.
  const [lastTyped, setLastTyped] = useState(BLANK_DELIVERY);
  function toggleDelivery(isOn) {
    if (!isOn) setLastTyped(typed);
    form.change({ delivery: isOn ? lastTyped : null });
  }
  const priceProps = { form, name: 'delivery', prefix: '$', inputMode: 'decimal', grow: true };
  return (
    <>
      <RowGroup>
        <SwitchRow label="Offer delivery" value={typed} onChange={toggleDelivery} />
      </RowGroup>
      {typed && (
        <>
          <EditorField
            form={form}
            name="delivery"
            part="radiusMi"
            label="How far you go"
            suffix="miles"
            inputMode="numeric"
          />
          <Row align="flex-start" gap="md">
            <EditorField {...priceProps} part="baseCents" label="Base price" />
            <EditorField {...priceProps} part="perMileCents" label="Per mile" />
          </Row>
          {terms && (
            <IconLine icon="cash-outline" color="text">
              {describeExample(terms)}
            </IconLine>
          )}
        </>
      )}
      <RowGroup>
        {TERMS.map((term) => (
          <ListRow key={term.title} {...term} />
        ))}
      </RowGroup>
    </>
  );
}

function summarizeDelivery(form) {
  if (!form.values.delivery) return 'Off · Renters come to you';
  const terms = parseDelivery(form);
  return terms ? describeDelivery(terms) : 'Not finished';
}

export const delivery = {
  group: 'pricing',
  rank: 30,
  name: 'Delivery',
  icon: 'car-outline',
  summarize: summarizeDelivery,
  lead: 'Bring the trailer to renters who can’t tow it, and collect it afterward.',
  fields: ['delivery'],
  Fields: DeliveryFields,
};
