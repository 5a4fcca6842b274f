import { formatCount, formatDayRange, formatMoney } from '@towfolk/domain/format';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { TRIP_SUBJECTS } from '../../hooks/useBookings';
import { useOnline } from '../../hooks/useOnline';
import { payments } from '../../services/payments';
import { confirm } from '../../stores/question';
import { Button, Column, ListRow, Row, RowGroup, Text } from '../ui';
import { DeclineSheet } from './DeclineSheet';

const confirmDespiteRivals = ({ rivals, otherPerson }) =>
  confirm({
    title: `Accept ${otherPerson.name}?`,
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
    confirmLabel: 'Accept this request',
  });

/** The owner's Decline and Accept for a request. */
export function RequestAnswerButtons({ booking, compact = true }) {
  const online = useOnline();
  const [declining, setDeclining] = useState(false);
  const acceptance = useAction(() => payments.capture(booking.id), {
    refreshes: TRIP_SUBJECTS,
    success: 'Request accepted',
  });

  async function acceptRequest() {
    if (!booking.rivals?.length || (await confirmDespiteRivals(booking))) acceptance.run();
  }

  return (
    <Column gap="sm">
      <Row>
        <Button
          title="Decline"
          kind="secondary"
          grow
          compact={compact}
          disabled={!online || acceptance.busy || !booking.actions.includes('decline')}
          onPress={() => setDeclining(true)}
        />
        <Button
          title={booking.acceptObstacle?.canRetry ? 'Try again' : 'Accept'}
          grow
          compact={compact}
          busy={acceptance.busy}
          disabled={!online || !booking.actions.includes('accept')}
          onPress={acceptRequest}
        />
      </Row>
      {!online && (
        <Text variant="caption" color="muted" center>
          Answering needs a connection.
        </Text>
      )}
      <DeclineSheet booking={booking} open={declining} onClose={() => setDeclining(false)} />
    </Column>
  );
}
