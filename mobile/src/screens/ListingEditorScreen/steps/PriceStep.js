import { formatPrice } from '@towfolk/domain/format';
import { asTypedDollars, asTypedNumber } from '@towfolk/domain/input';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { MAX_TRIP_DAYS } from '@towfolk/domain/trips';
import { CardChoice } from '../../../components/form';
import { Column, Divider, IconButton, Row } from '../../../components/ui';
import { EarningsExample } from '../components/EarningsExample';
import { EditorField } from '../components/EditorField';
import { PriceHelp } from '../components/PriceHelp';
import { useStyles } from '../ListingEditorScreen.styles';

const COVERAGE_OPTIONS = Object.entries(COVERAGE_TIERS).map(
  ([value, { name, dayCents, capCents }]) =>
    dayCents
      ? {
          value,
          label: name,
          detail: `Covers up to ${formatPrice(capCents)}`,
          trailing: `${formatPrice(dayCents)}/day`,
        }
      : { value, label: name, detail: 'Each renter decides' },
);

function DaySteppers({ form }) {
  const { minDays } = form.listing;
  const stepBy = (days) => () => form.change({ minDays: asTypedNumber(minDays + days) });
  return (
    <Row gap={null} style={useStyles().steppers}>
      <IconButton
        icon="remove"
        label="One day fewer"
        disabled={minDays <= 1}
        onPress={stepBy(-1)}
      />
      <IconButton
        icon="add"
        label="One day more"
        disabled={minDays >= MAX_TRIP_DAYS}
        onPress={stepBy(1)}
      />
    </Row>
  );
}

export function PriceStep({ form }) {
  const { listing, mistakes } = form;
  return (
    <>
      <Column gap="md">
        <EditorField
          form={form}
          name="dayPriceCents"
          label="Price per day"
          prefix="$"
          suffix="/day"
          inputMode="decimal"
          style={useStyles().price}
        />
        {listing.dayPriceCents && !mistakes.dayPriceCents ? (
          <EarningsExample listing={listing} />
        ) : null}
        <PriceHelp
          listing={listing}
          onUse={(cents) => form.change({ dayPriceCents: asTypedDollars(cents) })}
        />
      </Column>
      <Divider />
      <EditorField
        form={form}
        name="minDays"
        trailing={<DaySteppers form={form} />}
        label="Minimum days"
        inputMode="numeric"
        hint="The shortest trip that is worth your while."
      />
      <EditorField
        form={form}
        name="minCoverageTier"
        as={CardChoice}
        label="Damage coverage to add to bookings"
        hint="The renter pays for it, and may choose a higher plan."
        options={COVERAGE_OPTIONS}
      />
    </>
  );
}
