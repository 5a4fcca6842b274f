import { formatCount } from '@towfolk/domain/format';
import { Button, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/useOnline';

function findObstacle(online, { waitingCount }) {
  if (!online) return 'Sending needs a connection.';
  return waitingCount ? `${formatCount(waitingCount, 'photo')} still to upload.` : null;
}

export function SendFooter({ title, note, form, uploads }) {
  const obstacle = findObstacle(useOnline(), uploads);
  return (
    <>
      <Button title={title} busy={form.busy} disabled={Boolean(obstacle)} onPress={form.submit} />
      <Text variant="caption" color="muted" center>
        {obstacle ?? note}
      </Text>
    </>
  );
}
