import { formatMoney } from '@towfolk/domain/format';
import { describeVehicle } from '@towfolk/domain/towing';
import { MAX_NOTE_LENGTH, tripTimes } from '@towfolk/domain/trips';
import { IdExpiryGate } from '../../../components/account/IdExpiryGate';
import { DateRangeSheet } from '../../../components/calendar';
import { Field, SwitchRow } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { Rules } from '../../../components/listing/TrailerDetails/OwnerSections';
import { PaymentSheet } from '../../../components/payments/PaymentSheet';
import { TowCheckCard } from '../../../components/towing/TowCheckCard';
import { CancellationPolicy } from '../../../components/trips/CancellationPolicy';
import { PriceLines, TotalLine } from '../../../components/trips/PriceLines';
import { Button, Card, RowGroup, Section, Text } from '../../../components/ui';
import { useCheckout } from '../../../hooks/useCheckout';
import { useOnline } from '../../../hooks/useOnline';
import { showSuccess } from '../../../services/toasts';
import { CoverageChoice } from './CoverageChoice';
import { StayCard } from './StayCard';

function describeCharge(quote, online) {
  if (!online) return 'Sending a request needs a connection.';
  if (!quote) return 'You are charged only if the host accepts.';
  return `You pay ${formatMoney(quote.totalCents)} only if the host accepts.`;
}

function NextStep({ checkout: { quote, problem, noteForm, setSheet } }) {
  const online = useOnline();
  return (
    <>
      {quote ? (
        <Button title="Continue to payment" disabled={!online} onPress={noteForm.submit} />
      ) : (
        <Button
          title={problem ? 'Choose other dates' : 'Choose dates'}
          onPress={() => setSheet('dates')}
        />
      )}
      <Text variant="caption" color="muted" center>
        {describeCharge(quote, online)}
      </Text>
    </>
  );
}

export function RequestForm({ frame, listing, calendar, send }) {
  const checkout = useCheckout({ listing, calendar, send });
  const { stay, problem, quote, vehicle, sheet, setSheet, showTrip } = checkout;
  const closeSheet = () => setSheet(null);
  const footer = (
    <IdExpiryGate listingId={listing.id} stay={problem ? null : stay}>
      <NextStep checkout={checkout} />
    </IdExpiryGate>
  );
  return (
    <Screen {...frame} footer={footer}>
      <StayCard {...{ listing, stay, problem }} onChangeDates={() => setSheet('dates')} />
      <CoverageChoice
        minimum={listing.minCoverageTier}
        value={checkout.coverageTier}
        onChange={checkout.chooseTier}
      />
      {quote && (
        <Section title="Price">
          <Card>
            <PriceLines price={quote} />
            <TotalLine cents={quote.totalCents} />
          </Card>
          <CancellationPolicy
            price={quote}
            startsAt={tripTimes({ ...listing, ...stay }).startsAt}
            timeZone={listing.timeZone}
          />
        </Section>
      )}
      <Section title="Towing">
        <TowCheckCard listing={listing} />
        {vehicle && (
          <RowGroup>
            <SwitchRow
              label="Show the host my vehicle"
              detail={describeVehicle(vehicle)}
              value={checkout.sharesVehicle}
              onChange={checkout.setSharesVehicle}
            />
          </RowGroup>
        )}
      </Section>
      <Rules listing={listing} />
      <Field
        form={checkout.noteForm}
        name="note"
        label="Note to the host"
        optional
        multiline
        placeholder="What are you hauling, and how far?"
        hint="We hide phone numbers and e-mails."
        limit={MAX_NOTE_LENGTH}
      />
      <DateRangeSheet
        {...calendar}
        today={checkout.today}
        open={sheet === 'dates'}
        onClose={closeSheet}
        value={problem ? null : stay}
        onChange={checkout.changeStay}
      />
      <PaymentSheet
        open={sheet === 'payment' && Boolean(quote)}
        onClose={closeSheet}
        amountCents={quote?.totalCents ?? 0}
        actionTitle="Send request"
        note={`We hold ${formatMoney(quote?.totalCents ?? 0)} until the host answers.`}
        pay={checkout.pay}
        refreshes={['listing', 'bookings']}
        onPaid={({ id }) => {
          showSuccess('Request sent');
          showTrip(id);
        }}
        remedyFor={({ bookingId }) =>
          bookingId && { title: 'View that trip', onPress: () => showTrip(bookingId) }
        }
      />
    </Screen>
  );
}
