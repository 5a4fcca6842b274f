import { useIsFocused, useNavigation } from '@react-navigation/native';
import { formatTrailerTally } from '@towfolk/domain/search';
import { View } from 'react-native';
import { Loaded, PagedList, useColumnWidth, useTabBarOffset } from '../../../components/layout';
import { TrailerRowCard } from '../../../components/listing/TrailerCard';
import { IconButton, Row, Text } from '../../../components/ui';
import { useDismissKey } from '../../../hooks/useDismissKey';
import { useTrailersAtPin } from '../../../hooks/useSearchResults';
import { space } from '../../../theme';
import { useStyles } from '../ExploreMapScreen.styles';

/** The trailers at one pin, cheapest first, as cards to swipe through. */
export function PinPreview({ pin, search, onClose }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const trailers = useTrailersAtPin(pin, search.criteria);
  // With more than one, the next card peeks in.
  const step = useColumnWidth() - 2 * space.gutter + (pin.count > 1 ? 0 : space.sm);
  useDismissKey(useIsFocused(), onClose);

  const renderRow = (trailer) => (
    <View style={[styles.slot, { width: step }]}>
      <TrailerRowCard
        trailer={trailer}
        onPress={() => navigation.navigate('Trailer', { listingId: trailer.id, ...search.dates })}
      />
    </View>
  );
  return (
    <View style={[styles.preview, { paddingBottom: useTabBarOffset() }]}>
      <Row style={styles.previewTitle}>
        <Text variant="section" role="heading" aria-level={2} grow>
          {`${formatTrailerTally(pin)} in ${pin.approxCity}`}
        </Text>
        <IconButton icon="close" label="Close preview" onPress={onClose} />
      </Row>
      <View style={!trailers.data && styles.waiting}>
        <Loaded query={trailers} skeleton={[132]}>
          {() => (
            <PagedList
              query={trailers}
              renderRow={renderRow}
              horizontal
              showsHorizontalScrollIndicator={false}
              snapToInterval={step}
              decelerationRate="fast"
              onRefresh={null}
              ItemSeparatorComponent={null}
              contentContainerStyle={styles.cards}
            />
          )}
        </Loaded>
      </View>
    </View>
  );
}
