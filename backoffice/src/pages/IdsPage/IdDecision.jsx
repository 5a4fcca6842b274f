import { Alert, Button, Checkbox, Group, Stack, TextInput } from '@mantine/core';
import { IconCheck, IconX } from '@tabler/icons-react';
import { idApprovalSchema, MIN_AGE_YEARS } from '@towfolk/domain/verification';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { approveId, rejectId } from '../../api/ids';
import { ReasonDialog } from '../../components/form/ReasonDialog';
import { Panel } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const USUAL_REASONS = {
  'Hard to read':
    'We couldn’t read your ID. Lay it flat in good light, with all four corners in view.',
  'Name differs':
    'The name on your ID differs from the one in your profile. Correct your profile, then send the ID again.',
  'Face differs':
    'We couldn’t match your selfie to your ID. Face the camera, without a hat or sunglasses.',
  Expired: 'This ID has expired. Send one that is still valid.',
  'Too young': `You must be ${MIN_AGE_YEARS} or over to book or list on Towfolk.`,
  'Not an ID': 'We need a government photo ID: a driver’s license, a state ID or a passport.',
};

const expirySchema = idApprovalSchema.pick({ expiresOn: true }).required();

export function IdDecision({ check: { id, person } }) {
  const navigate = useNavigate();
  const onDone = () => navigate('/ids', { replace: true });
  const form = useSchemaForm(expirySchema, {
    defaultValues: { expiresOn: '' },
    save: ({ expiresOn }) => approveId(id, { name: person.name, expiresOn, isAdult: true }),
    done: `${person.name} is verified.`,
    onDone,
  });
  const [nameAtFirst] = useState(person.name);

  // A tick belongs to its exact words, so a name that changes on screen has to be ticked again.
  const points = [
    `The name on the ID is ${person.name}`,
    'The selfie shows the person on the ID',
    'The ID is government-issued',
    `The person is ${MIN_AGE_YEARS} or over`,
  ];
  const [ticked, setTicked] = useState([]);
  const isComplete =
    Boolean(form.watch('expiresOn')) && points.every((point) => ticked.includes(point));

  return (
    <Panel title="Decision" note={!isComplete && 'Check all four and enter the date'}>
      {nameAtFirst !== person.name && (
        <Alert color="bad">The name changed while you were looking. It was {nameAtFirst}.</Alert>
      )}
      <Checkbox.Group value={ticked} onChange={setTicked}>
        <Stack gap="sm">
          {points.map((point) => (
            <Checkbox key={point} value={point} label={point} />
          ))}
        </Stack>
      </Checkbox.Group>
      <TextInput
        type="date"
        label="Expiry date on the ID"
        max="2099-12-31"
        maw={220}
        {...form.field('expiresOn')}
      />
      <Group gap="xs" mt={4} grow>
        <ReasonDialog
          danger
          label="Reject"
          icon={IconX}
          title={`Reject the ID of ${person.name}?`}
          explanation="They can send new photos right away."
          readers="They’ll read this, so say what to do differently."
          usualReasons={USUAL_REASONS}
          confirm="Reject ID"
          save={(rejection) => rejectId(id, rejection)}
          done={`We told ${person.name} what to correct.`}
          onDone={onDone}
        />
        <Button
          leftSection={<IconCheck size={18} />}
          disabled={!isComplete}
          loading={form.busy}
          onClick={form.submit}
        >
          Approve
        </Button>
      </Group>
    </Panel>
  );
}
