import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { NEARBY_RADIUS_MI } from '@towfolk/domain/search';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { prefetchMonthGrid } from '../../../components/calendar/MonthGrid';
import { PagedList } from '../../../components/layout';
import { SaveButton } from '../../../components/listing/SaveButton';
import { TRAILER_CARDS_SKELETON, TrailerCard } from '../../../components/listing/TrailerCard';
import { Column, Divider, Row, Text } from '../../../components/ui';
import { useNearestTrailers } from '../../../hooks/useSearchResults';
import { makeStyles, space } from '../../../theme';
import { useFoldingHeader } from '../useFoldingHeader';
import { NoResults } from './NoResults';

const AnimatedPagedList = Animated.createAnimatedComponent(PagedList);

function FartherAwayDivider() {
  return (
    <Row gap="md" style={useStyles().divider}>
      <Text variant="section" role="heading" aria-level={2}>
        Farther away
      </Text>
      <Column grow>
        <Divider />
      </Column>
      <Text variant="caption" color="muted">{`Over ${NEARBY_RADIUS_MI} mi`}</Text>
    </Row>
  );
}

/** The results, under `controls` that fold away on scroll. `banner` leads the list. */
export function ResultList({ search, controls, banner, onOpenSheet }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const header = useFoldingHeader();
  const trailers = useNearestTrailers(search);
  const firstDistantId = trailers.data?.find(({ distanceMi }) => distanceMi > NEARBY_RADIUS_MI)?.id;

  const list = useRef(null);
  const searchKey = JSON.stringify([search.place, search.criteria]);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  // Each result's page has a calendar.
  useEffect(() => {
    if (trailers.isSuccess) prefetchMonthGrid();
  }, [trailers.isSuccess]);

  const renderRow = (trailer) => (
    <Column gap="md">
      {trailer.id === firstDistantId && <FartherAwayDivider />}
      <TrailerCard
        trailer={trailer}
        showsType={!search.filters.type}
        action={<SaveButton key={trailer.id} listing={trailer} />}
        onPress={() => navigation.navigate('Trailer', { listingId: trailer.id, ...search.dates })}
      />
    </Column>
  );
  return (
    <View style={styles.frame}>
      <Animated.View onLayout={header.onLayout} style={[styles.controls, header.style]}>
        {controls}
      </Animated.View>
      <AnimatedPagedList
        ref={list}
        query={trailers}
        renderRow={renderRow}
        skeleton={TRAILER_CARDS_SKELETON}
        empty={<NoResults search={search} onOpenSheet={onOpenSheet} />}
        ListHeaderComponent={
          <View style={[{ paddingTop: header.height }, banner && styles.banner]}>{banner}</View>
        }
        progressViewOffset={header.height}
        onScroll={header.onScroll}
        scrollEventThrottle={16}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
    backgroundColor: colors.page,
  },
  banner: { paddingBottom: space.md },
  divider: { paddingTop: space.sm },
}));
