import { formatCount } from '@towfolk/domain/format';
import { formatJoinYear } from '../../../components/account/formatJoinYear';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { Avatar, Column, Row, Text } from '../../../components/ui';
import { useTrailer } from '../../../hooks/useTrailer';

const SubjectHeading = ({ picture, title, detail }) => (
  <Row gap="lg">
    {picture}
    <Column grow gap="xxs">
      <Text variant="header" role="heading" aria-level={2} numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Column>
  </Row>
);

export const PersonHeading = ({ person }) => (
  <SubjectHeading
    picture={<Avatar person={person} size={60} />}
    title={person.name}
    detail={`${formatCount(person.tripCount, 'trip')} · ${formatJoinYear(person)}`}
  />
);

export function TrailerHeading({ listingId }) {
  const listing = useTrailer(listingId).data;
  if (!listing) return null;
  return (
    <SubjectHeading
      picture={<TrailerThumb trailer={{ photoUrl: listing.photos[0].thumbUrl }} width={76} />}
      title={listing.title}
      detail={listing.approxCity}
    />
  );
}
