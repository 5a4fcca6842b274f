import { formatCount } from '@towfolk/domain/format';
import { StyleSheet } from 'react-native';
import { formatJoinYear } from '../../../components/account/formatJoinYear';
import { Avatar, Column, Picture, Row, Text } from '../../../components/ui';
import { useTrailer } from '../../../hooks/useTrailer';
import { radius } from '../../../theme';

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
      picture={<Picture uri={listing.photos[0].thumbUrl} style={styles.cover} />}
      title={listing.title}
      detail={listing.approxCity}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 76, height: 60, borderRadius: radius.control },
});
