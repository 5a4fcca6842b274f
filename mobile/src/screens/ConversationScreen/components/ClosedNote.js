import { Footer } from '../../../components/layout';
import { Button, Text } from '../../../components/ui';
import { useBlocking } from '../../../hooks/useBlocking';

/** Stands in for the composer when no more can be written. */
export function ClosedNote({ conversation: { closedReason, blockedByViewer, otherPerson } }) {
  const { unblock } = useBlocking(otherPerson);
  return (
    <Footer>
      <Text color="muted" center>
        {closedReason}
      </Text>
      {blockedByViewer && (
        <Button kind="secondary" title="Unblock" busy={unblock.busy} onPress={unblock.run} />
      )}
    </Footer>
  );
}
