import { Checkbox, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import { formatMoney } from '@towfolk/domain/format';
import { priceTrip } from '@towfolk/domain/pricing';
import { STATE_CODES, taxRateFormSchema } from '@towfolk/domain/tax';
import { saveTaxRate } from '../../api/finance';
import { ActionDialog } from '../../components/form/ActionDialog';
import { Consequences } from '../../components/form/Consequences';

const EXAMPLE_TRIP = { dayPriceCents: 40_00, days: 3, coverageTier: 'premium' };

function describeExample({ ratePercent: typedPercent, includesFees }) {
  const ratePercent = taxRateFormSchema.shape.ratePercent.safeParse(typedPercent).data ?? 0;
  const { totalCents, taxCents } = priceTrip({
    ...EXAMPLE_TRIP,
    taxRate: { ratePercent, includesFees },
  });
  return {
    'Example: 3 days at $40, with Premium': formatMoney(totalCents - taxCents),
    Tax: formatMoney(taxCents),
    'The renter pays': formatMoney(totalCents),
  };
}

const RateDialog = ({ states, ...dialog }) => (
  <ActionDialog
    explanation="It applies to new bookings at once. A rate of 0 turns it off."
    confirm="Save rate"
    schema={taxRateFormSchema}
    save={saveTaxRate}
    done="The rate is saved."
    {...dialog}
  >
    {(form) => (
      <>
        {states && (
          <NativeSelect
            label="State"
            data={[{ value: '', label: 'Choose a state' }, ...states]}
            data-autofocus
            {...form.field('state')}
          />
        )}
        <SimpleGrid cols={2}>
          <TextInput label="Name on receipts" {...form.field('name')} />
          <TextInput
            label="Percent"
            inputMode="decimal"
            autoComplete="off"
            rightSection="%"
            data-autofocus
            {...form.field('ratePercent')}
          />
        </SimpleGrid>
        <Checkbox
          label="Tax coverage and the service fee too"
          description="Rent, extras, delivery and the host’s listed fees are always taxed."
          {...form.field('includesFees')}
        />
        <Consequences facts={describeExample(form.watch())} />
      </>
    )}
  </ActionDialog>
);

export const AddRateButton = ({ takenStates }) => (
  <RateDialog
    label="Add a state"
    icon={IconPlus}
    button={{ variant: 'filled' }}
    title="Add a tax rate"
    states={STATE_CODES.filter((state) => !takenStates.includes(state))}
    defaultValues={{ state: '', name: 'Sales tax', ratePercent: '', includesFees: false }}
  />
);

export const EditRateButton = ({ rate }) => (
  <RateDialog
    label="Edit"
    button={{ size: 'sm', 'aria-label': `Edit ${rate.state}` }}
    title={`Tax in ${rate.state}`}
    defaultValues={rate}
  />
);
