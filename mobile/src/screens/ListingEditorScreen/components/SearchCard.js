import { TrailerCard } from '../../../components/listing/TrailerCard';

/** The owner's listing as a search result. */
export const SearchCard = ({ listing, onPress }) => (
  <TrailerCard
    trailer={{ ...listing, photoUrl: listing.photos[0]?.cardUrl, isPreview: true }}
    onPress={onPress}
  />
);
