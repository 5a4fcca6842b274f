import { formatCount, formatFacts } from '@towfolk/domain/format';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconDisc,
  IconLine,
  Notice,
  Row,
  Titled,
} from '../../../components/ui';
import { useCalendarImportRemoval, useCalendarImportSync } from '../../../hooks/useCalendarSync';
import { confirm } from '../../../stores/question';
import { useTimeAgo } from '../useTimeAgo';

export function ImportCard({ listingId, calendar: { id, name, site, days, syncedAt, failure } }) {
  const timeAgo = useTimeAgo(syncedAt);
  const sync = useCalendarImportSync(listingId, id);
  const removal = useCalendarImportRemoval(listingId, id);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: 'The days that only this calendar blocks come free, and renters can book them.',
      confirmLabel: 'Remove calendar',
      destructive: true,
    });
    if (isConfirmed) await removal.run();
  }

  return (
    <Card gap="sm">
      <Row gap="md">
        <IconDisc name="calendar" tone={failure ? 'bad' : 'brand'} />
        <Titled
          title={name}
          detail={formatFacts([site !== name && site, `${formatCount(days.length, 'day')} taken`])}
        />
        <IconButton
          icon="trash-outline"
          color="muted"
          label={`Remove ${name}`}
          busy={removal.busy}
          onPress={confirmRemoval}
        />
      </Row>
      {failure && (
        <Notice
          tone="bad"
          title="Not syncing"
          message={`${failure.message} Until it syncs, its days stay blocked and you confirm every booking.`}
        />
      )}
      <Row>
        <Column grow>
          <IconLine
            icon={failure ? 'time-outline' : 'checkmark-circle'}
            iconColor={failure ? 'muted' : 'good'}
          >
            {`Last synced ${timeAgo}`}
          </IconLine>
        </Column>
        <Button
          kind="link"
          compact
          title="Sync now"
          label={`Sync now: ${name}`}
          busy={sync.busy}
          onPress={sync.run}
        />
      </Row>
    </Card>
  );
}
