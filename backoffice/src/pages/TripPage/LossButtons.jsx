import { Radio, Stack } from '@mantine/core';
import { IconAlertTriangle, IconArrowBackUp } from '@tabler/icons-react';
import { ANSWER_HOURS } from '@towfolk/domain/claims';
import { disputeSchema } from '@towfolk/domain/staff';
import { useController } from 'react-hook-form';
import { openDispute, withdrawDispute } from '../../api/trips';
import { ReasonDialog } from '../../components/form/ReasonDialog';

function CauseChoice({ control }) {
  const { field, fieldState } = useController({ name: 'cause', control });
  return (
    <Radio.Group label="What happened" error={fieldState.error?.message} {...field}>
      <Stack gap="sm" my={6}>
        <Radio value="wreck" label="The trailer was wrecked" />
        <Radio value="theft" label="Someone else stole it" />
      </Stack>
    </Radio.Group>
  );
}

export const ReportLossButton = ({ trip }) => (
  <ReasonDialog
    danger
    label="Wrecked or stolen"
    icon={IconAlertTriangle}
    title="Open a dispute before the return?"
    explanation={`The trip becomes disputed and the listing is paused. The renter has ${ANSWER_HOURS} hours to answer before it can be decided.`}
    readers="Both people will read this."
    confirm="Open dispute"
    schema={disputeSchema}
    defaultValues={{ cause: '' }}
    save={(report) => openDispute(trip.id, report)}
    done="The trip is now disputed."
  >
    {({ control }) => <CauseChoice control={control} />}
  </ReasonDialog>
);

export const WithdrawDisputeButton = ({ trip }) => (
  <ReasonDialog
    label="Trailer turned up"
    icon={IconArrowBackUp}
    title="Withdraw this dispute?"
    explanation="The trip is active again, and goes on with its return inspection. The listing stays paused until its host resumes it."
    readers="Both people will read this."
    confirm="Withdraw dispute"
    save={(withdrawal) => withdrawDispute(trip.id, withdrawal)}
    done="The dispute is withdrawn."
  />
);
