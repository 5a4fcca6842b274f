import { Alert, Stack, Text } from '@mantine/core';
import { IconAlertTriangle } from '@tabler/icons-react';
import { formatParty } from '@towfolk/domain/staff';
import { ListingLink, TripLink } from '../../components/records/trailers';

const describeFirstTrip = (roles) =>
  roles.length > 1
    ? 'It’s the first trip for both of them'
    : `It’s the ${formatParty(roles[0])}’s first trip`;

const describeSameVin = (listings) =>
  listings.every(({ hasSameOwner }) => hasSameOwner)
    ? 'The host has listed this VIN more than once'
    : 'Someone else has listed this VIN too';

const listSigns = ({ firstTripRoles, claimedTrips, sameVinListings }) =>
  [
    firstTripRoles.length > 0 && { text: describeFirstTrip(firstTripRoles) },
    claimedTrips.length > 0 && {
      text: 'These two have had a claim before',
      links: claimedTrips.map((trip) => <TripLink key={trip.id} trip={trip} />),
    },
    sameVinListings.length > 0 && {
      text: describeSameVin(sameVinListings),
      links: sameVinListings.map((listing) => <ListingLink key={listing.id} listing={listing} />),
    },
  ].filter(Boolean);

export function ClaimWarnings({ warnings }) {
  const signs = listSigns(warnings);
  if (signs.length === 0) return null;
  return (
    <Alert role="note" color="brand" icon={<IconAlertTriangle />} title="Warning signs">
      <Stack gap="sm">
        {signs.map(({ text, links }) => (
          <Stack key={text} gap={6}>
            <Text fw={600}>{text}</Text>
            {links}
          </Stack>
        ))}
        <Text size="sm" c="dimmed">
          A sign is a reason to look closer, not proof. Only staff see this.
        </Text>
      </Stack>
    </Alert>
  );
}
