import { useNavigation } from '@react-navigation/native';
import { formatDayRange, formatPrice } from '@towfolk/domain/format';
import { useState } from 'react';
import { DateRangeSheet } from '../../../components/calendar';
import { Button, Row, Tappable, Text } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useOnline } from '../../../hooks/useOnline';
import { useStayOffer } from '../../../hooks/useStayOffer';
import { useViewer } from '../../../stores/session';
import { useStyles } from '../TrailerScreen.styles';

function describeDates({ stay, problem }, picked) {
  if (!stay) return { text: 'Add dates', color: 'brandText' };
  if (!problem) return { text: formatDayRange(stay.startDate, stay.endDate), color: 'muted' };
  if (!picked.endDate) return { text: 'Add a return day', color: 'brandText' };
  return { text: 'Change your dates', color: 'bad' };
}

export function RequestFooter({ listing, blocked, closedDays, dates: [picked, setPicked] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const viewer = useViewer();
  const offer = useStayOffer({ listing, blocked, closedDays, picked });
  const [sheet, setSheet] = useState({ open: false, thenRequest: false });
  const { text, color } = describeDates(offer, picked);
  const isInstant = offer.quote?.isInstant ?? listing.instantBook;
  const showsDayPrice = !useIsNarrowLayout() && Boolean(offer.quote);
  const awaitsConnection = !useOnline() && offer.quoteQuery.isEnabled && !offer.quote;

  const openCheckout = (stay) =>
    navigation.navigate('Checkout', { listingId: listing.id, ...stay });

  // Someone who can't book yet is shown sign-in or verification first, and picks dates afterward.
  function startRequest() {
    const needsDates = offer.problem || (!offer.stay && viewer?.verified);
    return needsDates ? setSheet({ open: true, thenRequest: true }) : openCheckout(offer.stay);
  }

  function changeDates(stay) {
    setPicked(stay);
    if (stay && sheet.thenRequest) openCheckout(stay);
  }

  return (
    <Row>
      <Tappable
        accessibilityHint="Opens the calendar"
        onPress={() => setSheet({ open: true, thenRequest: false })}
        style={styles.offer}
      >
        <Text variant="header">
          {formatPrice(offer.quote?.totalCents ?? listing.dayPriceCents)}
          <Text variant="label">{offer.quote ? ' total' : '/day + fees'}</Text>
        </Text>
        <Text variant="caption" color="muted">
          <Text variant="label" color={color} style={styles.datesLink}>
            {text}
          </Text>
          {showsDayPrice && ` · ${formatPrice(listing.dayPriceCents)}/day`}
        </Text>
        {awaitsConnection && (
          <Text variant="caption" color="muted">
            No total while offline
          </Text>
        )}
      </Tappable>
      <Button
        title={isInstant ? 'Book now' : 'Request to book'}
        icon={isInstant ? 'flash' : undefined}
        style={styles.request}
        onPress={startRequest}
      />
      <DateRangeSheet
        open={sheet.open}
        onClose={() => setSheet({ ...sheet, open: false })}
        today={offer.today}
        value={picked}
        onChange={changeDates}
        blocked={blocked}
        closedDays={closedDays}
        minDays={listing.minDays}
        clearable
      />
    </Row>
  );
}
