import { Center, Image } from '@mantine/core';
import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { drawTrailer } from '@towfolk/domain/drawings';
import { formatTripDates, joinDetails } from '../../utils/format';
import { Drawing } from '../ui';
import { RecordLink } from './RecordLink';

/** A listing's or a trip's photo, or its type's drawing when it has none. */
export function Cover({ trailer: { photoUrl, type }, width = 54, height = width * 0.75 }) {
  const size = { w: width, h: height, flex: 'none', bdrs: 'sm', bg: 'var(--raised)' };
  if (photoUrl) return <Image src={photoUrl} alt="" loading="lazy" {...size} />;
  return (
    <Center {...size}>
      <Drawing draw={(options) => drawTrailer(type ?? 'other', options)} width={width * 0.85} />
    </Center>
  );
}

export const describeListing = ({ type, approxCity }) =>
  joinDetails(TRAILER_TYPES[type]?.name, approxCity);

export const ListingLink = ({ listing }) => (
  <RecordLink
    to={`/listings/${listing.id}`}
    picture={<Cover trailer={listing} />}
    title={listing.title}
    detail={describeListing(listing)}
  />
);

export const TripLink = ({ trip, under = '/trips' }) => (
  <RecordLink
    to={`${under}/${trip.id}`}
    picture={<Cover trailer={trip} />}
    title={trip.title}
    detail={formatTripDates(trip)}
  />
);
