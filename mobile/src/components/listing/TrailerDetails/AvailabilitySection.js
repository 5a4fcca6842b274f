import { formatDayRange } from '@towfolk/domain/format';
import { describeHandoverHours } from '@towfolk/domain/trips';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../hooks/useOnline';
import { useStayOffer } from '../../../hooks/useStayOffer';
import { space } from '../../../theme';
import { CalendarCard, DateRangeSheet, StayPicker } from '../../calendar';
import { Pending } from '../../layout';
import { CancellationPolicy } from '../../trips/CancellationPolicy';
import { HandoverTimes } from '../../trips/HandoverTimes';
import { PriceLines, TotalLine } from '../../trips/PriceLines';
import { Button, Card, Divider, IconLine, Notice, Section, Text } from '../../ui';

function StayPrice({ listing, offer: { stay, quote, quoteQuery } }) {
  const online = useOnline();
  if (!quote) {
    return (
      <Card>
        <Text variant="section">{formatDayRange(stay.startDate, stay.endDate)}</Text>
        {online ? (
          <Pending query={quoteQuery} skeleton={[20, 20, 20, 32]} />
        ) : (
          <IconLine icon="cloud-offline-outline">
            The total needs a connection. We’ll price these dates once you’re back online.
          </IconLine>
        )}
      </Card>
    );
  }
  const trip = { ...listing, ...quote };
  return (
    <Card>
      <HandoverTimes trip={trip} />
      <Divider />
      <PriceLines price={quote} />
      <TotalLine cents={quote.totalCents} />
      <CancellationPolicy price={quote} startsAt={quote.startsAt} timeZone={trip.timeZone} />
    </Card>
  );
}

/**
 * The calendar, which folds into the price once it holds dates that can be quoted. `children` stand
 * in for it until `blocked` has loaded.
 */
export function AvailabilitySection({ onPick, children, ...selection }) {
  const { listing, blocked, closedDays, picked } = selection;
  const offer = useStayOffer(selection);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const problem = picked?.endDate && offer.problem;
  const isFolded = Boolean(picked?.endDate) && !problem && offer.quoteQuery.isEnabled;
  const picker = { today: offer.today, blocked, closedDays, value: picked, onChange: onPick };
  const terms = [
    `Pickup and return: ${describeHandoverHours(listing)}`,
    listing.minDays > 1 && `${listing.minDays}-day minimum`,
  ]
    .filter(Boolean)
    .join(' · ');
  const action = isFolded
    ? { title: 'Change', label: 'Change dates', onPress: () => setIsSheetOpen(true) }
    : { title: 'Clear', label: 'Clear dates', onPress: () => onPick(null) };
  return (
    <Section
      title={isFolded ? 'Price for your dates' : 'Availability'}
      hint={terms}
      action={picked && <Button kind="link" style={styles.action} {...action} />}
    >
      {isFolded && <StayPrice listing={listing} offer={offer} />}
      {!isFolded && blocked && (
        <CalendarCard style={styles.calendar}>
          <StayPicker {...picker} />
        </CalendarCard>
      )}
      {picked && !picked.endDate && (
        <Notice tone="brand" icon="calendar-outline" message="Now tap your return day." />
      )}
      {problem && <Notice tone="bad" message={problem.message} />}
      {!isFolded && !blocked && children}
      <DateRangeSheet
        open={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        minDays={listing.minDays}
        clearable
        {...picker}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingVertical: 0 },
  // Appearing must not push the days out from under the finger.
  action: { marginVertical: -space.sm },
});
