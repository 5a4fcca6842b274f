import { useQuery } from '@tanstack/react-query';
import { formatCount } from '@towfolk/domain/format';
import { useParams } from 'react-router';
import { tripMessagesQuery, tripQuery } from '../../api/trips';
import { Columns, Heading, Loaded, Page } from '../../components/layout';
import { BalancesPanel } from '../../components/money/BalancesPanel';
import { ActivityPanel } from '../../components/records/ActivityPanel';
import { TripBadge } from '../../components/records/badges';
import { TicketsPanel } from '../../components/records/CasePanels';
import { Cover } from '../../components/records/trailers';
import { ConversationPanel } from '../../components/thread/ConversationPanel';
import { HandoverPanel } from '../../components/trips/HandoverPanel';
import { formatTripDates, joinDetails } from '../../utils/format';
import { BillPanel } from './BillPanel';
import { CancelButton } from './CancelButton';
import { ChangesPanel } from './ChangesPanel';
import { ClaimPanel } from './ClaimPanel';
import { DecideBillButton } from './DecideBillButton';
import { DecideButton } from './DecideButton';
import { HistoryPanel } from './HistoryPanel';
import { InspectionPanels } from './InspectionPanels';
import { ReportLossButton, WithdrawDisputeButton } from './LossButtons';
import { MoneyPanel } from './MoneyPanel';
import { PartiesPanel } from './PartiesPanel';
import { RefundButton } from './RefundButton';
import { ReviewsPanel } from './ReviewsPanel';
import { TripAlerts } from './TripAlerts';

const Background = ({ trip }) => (
  <>
    <PartiesPanel trip={trip} />
    <BalancesPanel balances={trip.balances} />
    <MoneyPanel trip={trip} />
    <HistoryPanel trip={trip} />
    <TicketsPanel filter={{ bookingId: trip.id }} />
    <ActivityPanel filter={{ bookingId: trip.id }} />
  </>
);

/** Everything about a trip, and all that an agent can do to it. A dispute is decided here. */
export function TripPage() {
  const { id } = useParams();
  const query = useQuery(tripQuery(id));
  return (
    <Page key={id} title={query.data?.title ?? 'Trip'}>
      <Loaded query={query}>
        {(trip) => (
          <>
            <Heading
              pinned
              picture={<Cover trailer={trip} width={80} />}
              title={trip.title}
              badges={<TripBadge trip={trip} />}
              subtitle={joinDetails(
                formatTripDates(trip),
                formatCount(trip.days, 'day'),
                trip.approxCity,
              )}
            >
              {trip.refundableCents > 0 && <RefundButton trip={trip} />}
              {trip.cancellations.renter && <CancelButton trip={trip} />}
              {trip.actions.includes('reportLoss') && <ReportLossButton trip={trip} />}
              {trip.actions.includes('withdrawDispute') && <WithdrawDisputeButton trip={trip} />}
              {trip.claim?.actions.includes('decide') && <DecideButton trip={trip} />}
              {trip.bill?.actions.includes('decide') && <DecideBillButton trip={trip} />}
            </Heading>
            <Columns side={<Background trip={trip} />}>
              <TripAlerts trip={trip} />
              <HandoverPanel trip={trip} />
              {trip.changes.length > 0 && <ChangesPanel trip={trip} />}
              {trip.bill &&
                [trip.bill, ...trip.bill.earlierBills].map((bill) => (
                  <BillPanel key={bill.id} trip={trip} bill={bill} />
                ))}
              {trip.claim && (
                <ClaimPanel trip={trip} claim={trip.claim} warnings={trip.claimWarnings} />
              )}
              {trip.withdrawnClaims.map((claim) => (
                <ClaimPanel key={claim.id} trip={trip} claim={claim} />
              ))}
              <InspectionPanels trip={trip} />
              {trip.reviews.length > 0 && <ReviewsPanel trip={trip} />}
              <ConversationPanel
                messagesQuery={tripMessagesQuery(id)}
                people={[trip.renter, trip.owner]}
              />
            </Columns>
          </>
        )}
      </Loaded>
    </Page>
  );
}
