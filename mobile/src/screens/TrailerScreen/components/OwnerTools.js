import { useNavigation } from '@react-navigation/native';
import { Button, Notice, Row } from '../../../components/ui';
import { useListingActions } from '../../../hooks/useListingActions';

const NOTICES = {
  active: { tone: 'good', title: 'Your listing is live', message: 'This is how renters see it.' },
  paused: {
    tone: 'waiting',
    icon: 'pause-circle',
    title: 'Your listing is paused',
    message: 'Only you can see it. Trips that are already booked go ahead.',
  },
  draft: { title: 'This is a draft', message: 'Only you can see it until you publish it.' },
};

export function OwnerNotice({ listing: { status, takedownReason } }) {
  if (!takedownReason) return <Notice {...NOTICES[status]} />;
  return <Notice tone="bad" title="Towfolk took this listing down" message={takedownReason} />;
}

export function OwnerFooter({ listing }) {
  const navigation = useNavigation();
  const { resume } = useListingActions();
  const open = (screen) => () => navigation.navigate(screen, { listingId: listing.id });
  const edit = { title: 'Edit listing', onPress: open('ListingEditor') };
  const [second, main] =
    listing.status === 'paused' && !listing.takedownReason
      ? [edit, { title: 'Resume', onPress: () => resume(listing) }]
      : [{ title: 'Calendar', onPress: open('ListingCalendar') }, edit];
  return (
    <Row>
      <Button kind="secondary" grow {...second} />
      <Button grow {...main} />
    </Row>
  );
}
