import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@towfolk/domain/format';
import { ListRow, RowGroup } from '../ui';
import { Star } from './Stars';

/** A reviewed listing's rating and latest review, which open them all. */
export function TrailerReviews({
  listing: { id: listingId, ratingAvg, ratingCount },
  reviews = [],
}) {
  const navigation = useNavigation();
  const latest = reviews.find(({ text }) => text);
  return (
    <RowGroup>
      <ListRow
        dense
        leading={<Star fill={1} size={22} />}
        title={`${ratingAvg.toFixed(1)} · ${formatCount(ratingCount, 'review')}`}
        detail={latest && `${latest.author.name}: “${latest.text}”`}
        detailLineCount={3}
        onPress={() => navigation.navigate('Reviews', { listingId })}
      />
    </RowGroup>
  );
}
