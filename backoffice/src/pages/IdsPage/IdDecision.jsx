import { Alert, Button, Checkbox, Group, Stack } from '@mantine/core';
import { IconCheck, IconX } from '@tabler/icons-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { approveId, rejectId } from '../../api/ids';
import { ReasonDialog } from '../../components/form/ReasonDialog';
import { Panel } from '../../components/ui';
import { useAction } from '../../hooks/useAction';

const USUAL_REASONS = {
  'Hard to read':
    'We couldn’t read your ID. Lay it flat in good light, with all four corners in view.',
  'Name differs':
    'The name on your ID differs from the one in your profile. Correct your profile, then send the ID again.',
  'Face differs':
    'We couldn’t match your selfie to your ID. Face the camera, without a hat or sunglasses.',
  Expired: 'This ID has expired. Send one that is still valid.',
  'Not an ID': 'We need a government photo ID: a driver’s license, a state ID or a passport.',
};

export function IdDecision({ check: { id, person } }) {
  const navigate = useNavigate();
  const onDone = () => navigate('/ids', { replace: true });
  const approve = useAction((approval) => approveId(id, approval), {
    done: `${person.name} is verified.`,
    onDone,
  });
  const [nameAtFirst] = useState(person.name);

  // A tick belongs to its exact words, so a name that changes on screen has to be ticked again.
  const points = [
    `The name on the ID is ${person.name}`,
    'The selfie shows the person on the ID',
    'The ID is government-issued and hasn’t expired',
  ];
  const [ticked, setTicked] = useState([]);
  const allHold = points.every((point) => ticked.includes(point));

  return (
    <Panel title="Decision" note={!allHold && 'Check all three to approve'}>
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
          disabled={!allHold}
          loading={approve.isPending}
          onClick={() => approve.mutate({ name: person.name })}
        >
          Approve
        </Button>
      </Group>
    </Panel>
  );
}
