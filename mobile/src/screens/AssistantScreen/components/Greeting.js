import { formatPrice } from '@towfolk/domain/format';
import { Bubble } from '../../../components/chat/Bubble';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { Column, Illustration, ListRow, RowGroup, Text } from '../../../components/ui';

export function Greeting({ listing }) {
  const subject = listing ? 'this trailer, or how renting works' : 'renting, hosting or towing';
  return (
    <Column gap="md">
      {listing ? (
        <RowGroup>
          <ListRow
            leading={<TrailerThumb trailer={{ photoUrl: listing.photos[0].thumbUrl }} width={76} />}
            title={listing.title}
            detail={`${formatPrice(listing.dayPriceCents)}/day + fees · ${listing.approxCity}`}
          />
        </RowGroup>
      ) : (
        <Column align="center">
          <Illustration name="messages" width={150} />
        </Column>
      )}
      <Bubble>
        <Text>{`Hi, I’m Towfolk’s automatic assistant. Ask me about ${subject}.`}</Text>
      </Bubble>
    </Column>
  );
}
