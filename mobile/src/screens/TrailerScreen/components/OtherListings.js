import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@towfolk/domain/format';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { SideScroller } from '../../../components/search/SideScroller';
import { Card, Column, Section, Text } from '../../../components/ui';
import { useStyles } from '../TrailerScreen.styles';

const THUMB_WIDTH = 76;

export function OtherListings({ hostName, trailers, stay }) {
  const styles = useStyles();
  const navigation = useNavigation();
  if (trailers.length === 0) return null;
  return (
    <Section title={`More from ${hostName}`}>
      <SideScroller>
        {trailers.map((trailer) => (
          <Card
            key={trailer.id}
            style={styles.otherListing}
            onPress={() => navigation.push('Trailer', { listingId: trailer.id, ...stay })}
          >
            <TrailerThumb trailer={trailer} width={THUMB_WIDTH} />
            <Column grow gap="xxs">
              <Text variant="label" numberOfLines={2}>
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
    </Section>
  );
}
