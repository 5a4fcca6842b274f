import { formatSignedMoney } from '@towfolk/domain/format';
import { sumAmounts } from '@towfolk/domain/pricing';
import { listAgreedTerms, listReceiptLines, listUnpaidLines } from '@towfolk/domain/receipts';
import { RouteRow } from '../../components/account/RouteRow';
import { LoadedScreen, Screen } from '../../components/layout';
import { BalanceButton } from '../../components/payments/BalanceButton';
import { PriceLines, TotalLine } from '../../components/trips/PriceLines';
import { TripSummary } from '../../components/trips/TripSummary';
import {
  Card,
  Divider,
  EmptyState,
  ListRow,
  RowGroup,
  Section,
  ValueLine,
} from '../../components/ui';
import { useBooking } from '../../hooks/useBookings';
import { PaymentsCard } from './components/PaymentsCard';
import { PdfButton, PdfRows } from './components/PdfControls';

const TITLE = 'Receipt';

function UnpaidBalance({ booking }) {
  const { id, balanceDueCents, payment } = booking;
  const lineItems = listUnpaidLines(booking);
  return (
    <Section title="Unpaid balance">
      <Card>
        <PriceLines price={{ lineItems }} />
        <TotalLine label="You owe" cents={balanceDueCents} />
        <BalanceButton bookingId={id} amountCents={balanceDueCents} tripPayment={payment} />
      </Card>
    </Section>
  );
}

function Receipt({ booking }) {
  const lineItems = listReceiptLines(booking);
  const isCharged = booking.receipt.chargedCents > 0;
  const owesBalance = booking.actions.includes('payBalance');
  const footer = isCharged && (
    <PdfButton bookingId={booking.id} kind={owesBalance ? 'secondary' : 'primary'} />
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <TripSummary booking={booking} />
      {owesBalance && <UnpaidBalance booking={booking} />}
      <PaymentsCard booking={booking} />
      <Section title="Price">
        <Card>
          <PriceLines price={{ lineItems, savingCents: booking.savingCents }} />
          <Divider />
          <ValueLine label="Total" value={formatSignedMoney(sumAmounts(lineItems))} />
        </Card>
      </Section>
      {isCharged && <PdfRows bookingId={booking.id} />}
      <Section title="What you agreed to">
        <RowGroup>
          {listAgreedTerms(booking).map(({ title, text }) => (
            <ListRow key={title} title={title} detail={text} />
          ))}
          <RouteRow to="Terms" title="Terms of use" />
        </RowGroup>
      </Section>
    </Screen>
  );
}

const HostNotice = () => (
  <Screen title={TITLE}>
    <EmptyState
      icon="receipt-outline"
      title="The receipt is the renter’s"
      message="Your earnings are on the trip, and in the Host tab’s yearly statement."
    />
  </Screen>
);

export function ReceiptScreen({ route }) {
  const query = useBooking(route.params.bookingId);
  return (
    <LoadedScreen title={TITLE} query={query} skeleton={[60, 150, 150]}>
      {(booking) => (booking.receipt ? <Receipt booking={booking} /> : <HostNotice />)}
    </LoadedScreen>
  );
}
