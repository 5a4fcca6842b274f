import { formatCount, formatDayRange, formatMoney } from '@towfolk/domain/format';
import { useOnline } from '../../hooks/useOnline';
import { confirm } from '../../stores/question';
import { Button, Column, ListRow, Row, RowGroup, Text } from '../ui';

/** Asks before an acceptance declines `rivals`, if there are any. `noun` is 'request' or 'change'. */
export const confirmDecliningOverlaps = (rivals, renter, noun) =>
  !rivals?.length ||
  confirm({
    title: `Accept ${renter.name}?`,
    message: `This declines ${formatCount(rivals.length, 'other request')} for the same days.`,
    content: (
      <RowGroup>
        {rivals.map(({ id, renterName, startDate, endDate, payoutCents }) => (
          <ListRow
            key={id}
            icon="close-circle-outline"
            title={renterName}
            detail={formatDayRange(startDate, endDate)}
            trailing={<Text color="muted">{formatMoney(payoutCents)}</Text>}
          />
        ))}
      </RowGroup>
    ),
    confirmLabel: `Accept this ${noun}`,
  });

/** Decline and Accept, each enabled if `actions` has it. `busy` is the acceptance's. */
export function AnswerButtons({
  actions,
  acceptTitle = 'Accept',
  compact = true,
  busy,
  onAccept,
  onDecline,
  children,
}) {
  const online = useOnline();
  return (
    <Column gap="sm">
      <Row>
        <Button
          title="Decline"
          kind="secondary"
          grow
          compact={compact}
          disabled={!online || busy || !actions.includes('decline')}
          onPress={onDecline}
        />
        <Button
          title={acceptTitle}
          grow
          compact={compact}
          busy={busy}
          disabled={!online || !actions.includes('accept')}
          onPress={onAccept}
        />
      </Row>
      {!online && (
        <Text variant="caption" color="muted" center>
          Answering needs a connection.
        </Text>
      )}
      {children}
    </Column>
  );
}
