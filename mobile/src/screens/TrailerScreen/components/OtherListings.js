import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@towfolk/domain/format';
import { useWindowDimensions } from 'react-native';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { SideScroller } from '../../../components/search/SideScroller';
import { Card, Column, Text } from '../../../components/ui';
import { useStyles } from '../TrailerScreen.styles';

const THUMB_WIDTH = 76;
// Leaves the next card's edge in view.
const CARD_WIDTH_RATIO = 0.78;

export function OtherListings({ hostName, trailers, stay }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const width = useWindowDimensions().width * CARD_WIDTH_RATIO;
  if (trailers.length === 0) return null;
  return (
    <SideScroller>
      {trailers.map((trailer) => (
        <Card
          key={trailer.id}
          style={[styles.otherListing, { width }]}
          onPress={() => navigation.push('Trailer', { listingId: trailer.id, ...stay })}
        >
          <TrailerThumb trailer={trailer} width={THUMB_WIDTH} />
          <Column grow gap="xxs">
            <Text variant="tag" color="brandText" numberOfLines={1}>{`Also from ${hostName}`}</Text>
            <Text variant="label" numberOfLines={1}>
              {trailer.title}
            </Text>
            <Text
              variant="caption"
              color="muted"
            >{`${formatPrice(trailer.dayPriceCents)}/day + fees`}</Text>
          </Column>
        </Card>
      ))}
    </SideScroller>
  );
}
