import { useNavigation } from '@react-navigation/native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { stayOf } from '../../../components/calendar';
import { Pending, Screen } from '../../../components/layout';
import { TrailerDetails, TrailerOverview } from '../../../components/listing/TrailerDetails';
import { TrailerReviews } from '../../../components/reviews/TrailerReviews';
import { useTrailerDistance } from '../../../hooks/useTrailerDistance';
import { useStyles } from '../TrailerScreen.styles';
import { FloatingBar } from './FloatingBar';
import { OtherListings } from './OtherListings';
import { OwnerFooter, OwnerNotice } from './OwnerTools';
import { ReportButton } from './ReportButton';
import { RequestFooter } from './RequestFooter';

function LoadedSections({ page, distance }) {
  const navigation = useNavigation();
  const { listing, calendar, dates, isOwn, asOwner } = page;
  const [picked] = dates;
  const openScreen = (screen, params) => () =>
    navigation.navigate(screen, { listingId: listing.id, ...params });
  return (
    <>
      <TrailerDetails
        {...{ listing, dates, distance }}
        blocked={calendar.data?.blocked}
        closedDays={calendar.data?.closedDays}
        calendarPending={<Pending query={calendar} skeleton={[340]} />}
        reportButton={!isOwn && <ReportButton listingId={listing.id} />}
        onMessageOwner={isOwn ? undefined : openScreen('MessageOwner')}
        onAskAssistant={asOwner ? undefined : openScreen('Assistant', picked)}
      />
      {listing.ratingCount > 0 && <TrailerReviews listing={listing} reviews={page.reviews} />}
      <OtherListings
        hostName={listing.owner.name}
        trailers={page.otherListings}
        stay={stayOf(picked)}
      />
    </>
  );
}

/** `page` is from useTrailerPage. */
export function TrailerPage({ page }) {
  const { listing, query, calendar, dates, isOwn } = page;
  const { blocked, closedDays } = calendar.data ?? {};
  const distance = useTrailerDistance(listing);
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    // A browser reports a covered screen as scrolled to its top.
    if (layoutMeasurement.height > 0) scrolled.value = contentOffset.y;
  });
  const footer = isOwn ? (
    <OwnerFooter listing={listing} />
  ) : (
    <RequestFooter {...{ listing, blocked, closedDays, dates }} />
  );
  return (
    <Screen bleed scroll={false} footer={footer}>
      <FloatingBar listing={listing} isOwn={isOwn} scrolled={scrolled} />
      <Animated.ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={useStyles().page}
      >
        <TrailerOverview
          listing={listing}
          distanceMi={distance?.miles ?? listing.distanceMi}
          notice={isOwn && <OwnerNotice listing={listing} />}
        >
          {query.data ? (
            <LoadedSections page={page} distance={distance} />
          ) : (
            <Pending query={query} skeleton={[60, 60, 280]} />
          )}
        </TrailerOverview>
      </Animated.ScrollView>
    </Screen>
  );
}
