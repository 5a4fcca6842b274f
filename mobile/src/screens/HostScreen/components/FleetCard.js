import { useNavigation } from '@react-navigation/native';
import { formatCount, formatDayRange, formatPrice } from '@towfolk/domain/format';
import { RECENT_DAYS } from '@towfolk/domain/hosting';
import { ServiceCosts } from '../../../components/hosting/EarningsFigures';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { getListingTitle } from '../../../components/listing/getListingTitle';
import { HiddenListingNotice } from '../../../components/listing/HiddenListingNotice';
import { ListingStatusBadge } from '../../../components/listing/ListingStatusBadge';
import { Card, Column, Divider, Notice, Rating, Row, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../HostScreen.styles';
import { useEditedTrailer } from '../useEditedTrailer';
import { FleetActions } from './FleetActions';

function Figure({ value, label, color, ...props }) {
  const Frame = props.onPress ? Tappable : Column;
  return (
    <Frame accessible style={useStyles().figure} {...props}>
      <Text variant="strong" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Frame>
  );
}

function labelNextTrip({ status, overdue }) {
  if (overdue) return 'Overdue';
  return status === 'active' ? 'Out now' : 'Next trip';
}

function Performance({ trailer: { earnedCents, bookedDays, nextTrip } }) {
  const navigation = useNavigation();
  const bookedPercent = Math.round((100 * bookedDays) / RECENT_DAYS);
  return (
    <Row spread wrap>
      <Figure value={formatPrice(earnedCents)} label={`Last ${RECENT_DAYS} days`} />
      <Figure value={`${bookedPercent}%`} label="Booked" />
      {nextTrip ? (
        <Figure
          value={formatDayRange(nextTrip.startDate, nextTrip.endDate)}
          label={labelNextTrip(nextTrip)}
          color={nextTrip.overdue ? 'bad' : 'brandText'}
          onPress={() => navigation.navigate('Trip', { bookingId: nextTrip.id })}
        />
      ) : (
        <Figure value="None" label="Next trip" />
      )}
    </Row>
  );
}

const draftProgress = (missingCount) =>
  missingCount
    ? `${formatCount(missingCount, 'thing')} to add before you can publish.`
    : 'Ready to publish.';

export function FleetCard({ trailer: savedTrailer }) {
  const trailer = useEditedTrailer(savedTrailer);
  const navigation = useNavigation();
  const { id: listingId, status, dayPriceCents, hasLocalEdits } = trailer;
  const isDraft = status === 'draft';
  const open = () =>
    navigation.navigate(status === 'active' ? 'Trailer' : 'ListingEditor', { listingId });
  return (
    <Card gap="sm">
      <Tappable onPress={open} style={useStyles().cardTop}>
        <Row spread wrap>
          <ListingStatusBadge listing={trailer} />
          {dayPriceCents ? (
            <Text variant="strong">{`${formatPrice(dayPriceCents)}/day`}</Text>
          ) : null}
        </Row>
        <Row gap="md">
          <TrailerThumb trailer={trailer} width={76} />
          <Column grow gap="xxs">
            <Text variant="strong" numberOfLines={2}>
              {getListingTitle(trailer)}
            </Text>
            {!isDraft && <Rating of={trailer} />}
          </Column>
        </Row>
        <Divider />
      </Tappable>
      <HiddenListingNotice listing={trailer} />
      {hasLocalEdits && (
        <Notice
          tone="brand"
          icon="phone-portrait-outline"
          title="Unsaved changes on this phone"
          message={isDraft ? undefined : 'Tap Edit to save or discard them.'}
        />
      )}
      {isDraft && !hasLocalEdits && (
        <Text variant="caption" color="muted">
          {draftProgress(trailer.missingCount)}
        </Text>
      )}
      {!isDraft && <Performance trailer={trailer} />}
      <ServiceCosts paidCents={trailer.earnedCents} serviceCents={trailer.serviceCents} />
      <FleetActions trailer={trailer} />
    </Card>
  );
}
