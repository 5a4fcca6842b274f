import { useNavigation } from '@react-navigation/native';
import { getListingStanding, isListingActionAllowed } from '@towfolk/domain/listings';
import { HiddenListingNotice } from '../../../components/listing/HiddenListingNotice';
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

export function OwnerNotice({ listing }) {
  const notice = NOTICES[getListingStanding(listing)];
  return notice ? <Notice {...notice} /> : <HiddenListingNotice listing={listing} />;
}

export function OwnerFooter({ listing }) {
  const navigation = useNavigation();
  const { resume } = useListingActions();
  const open = (screen) => () => navigation.navigate(screen, { listingId: listing.id });
  const edit = { title: 'Edit listing', onPress: open('ListingEditor') };
  const [second, main] = isListingActionAllowed(listing, 'resume')
    ? [edit, { title: 'Resume', onPress: () => resume(listing) }]
    : [{ title: 'Calendar', onPress: open('ListingCalendar') }, edit];
  return (
    <Row>
      <Button kind="secondary" grow {...second} />
      <Button grow {...main} />
    </Row>
  );
}
