import { Radio, Stack } from '@mantine/core';
import { IconX } from '@tabler/icons-react';
import { formatMoney } from '@towfolk/domain/format';
import { staffCancellationFormSchema } from '@towfolk/domain/staff';
import { PARTIES } from '@towfolk/domain/trips';
import { useController } from 'react-hook-form';
import { cancelTrip } from '../../api/trips';
import { ReasonDialog } from '../../components/form/ReasonDialog';
import { nameActor } from '../../components/trips/actors';

function describeTerms({ status }, { refundCents, keptCents }) {
  if (status === 'requested') return 'The hold on the renter’s card is released.';
  return `The renter gets ${formatMoney(refundCents)} back, and the host gets ${keptCents ? formatMoney(keptCents) : 'nothing'}.`;
}

function PartyChoice({ trip, control }) {
  const { field, fieldState } = useController({ name: 'party', control });
  return (
    <Radio.Group label="Cancel as" error={fieldState.error?.message} {...field}>
      <Stack gap="sm" my={6}>
        {PARTIES.filter((party) => trip.cancellations[party]).map((party) => (
          <Radio
            key={party}
            value={party}
            label={nameActor(trip, party)}
            description={describeTerms(trip, trip.cancellations[party])}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}

export const CancelButton = ({ trip }) => (
  <ReasonDialog
    danger
    label="Cancel trip"
    icon={IconX}
    title="Cancel this trip?"
    explanation="The money follows the rule for whoever you cancel as. This can’t be undone."
    readers="Both people will read this."
    confirm="Cancel the trip"
    schema={staffCancellationFormSchema}
    defaultValues={{ party: '' }}
    save={(choice) =>
      cancelTrip(trip.id, { ...choice, refundCents: trip.cancellations[choice.party].refundCents })
    }
    done="The trip is cancelled."
  >
    {({ control }) => <PartyChoice trip={trip} control={control} />}
  </ReasonDialog>
);
