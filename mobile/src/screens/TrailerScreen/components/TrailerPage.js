import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useNavigation } from '@react-navigation/native';
import { Pending, Screen } from '../../../components/layout';
import { TrailerDetails } from '../../../components/listing/TrailerDetails';
import { TrailerReviews } from '../../../components/reviews/TrailerReviews';
import { useDatesInRoute } from '../../../hooks/useDatesInRoute';
import { useTrailerCalendar } from '../../../hooks/useTrailer';
import { useViewer } from '../../../stores/session';
import { useStyles } from '../TrailerScreen.styles';
import { FloatingBar } from './FloatingBar';
import { OwnerFooter, OwnerNotice } from './OwnerTools';
import { ReportButton } from './ReportButton';
import { RequestFooter } from './RequestFooter';

export function TrailerPage({ listing, asOwner }) {
  const navigation = useNavigation();
  const isOwn = useViewer()?.id === listing.ownerId;
  const calendar = useTrailerCalendar(listing.id, { asOwner });
  const { blocked, closedDays } = calendar.data ?? {};
  const listingProps = { listing, blocked, closedDays, dates: useDatesInRoute() };
  const [pickedDates] = listingProps.dates;
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    // A browser reports a covered screen as scrolled to its top.
    if (layoutMeasurement.height > 0) scrolled.value = contentOffset.y;
  });
  const open = (screen, params) => () =>
    navigation.navigate(screen, { listingId: listing.id, ...params });

  return (
    <Screen
      bleed
      scroll={false}
      footer={isOwn ? <OwnerFooter listing={listing} /> : <RequestFooter {...listingProps} />}
    >
      <FloatingBar listing={listing} isOwn={isOwn} scrolled={scrolled} />
      <Animated.ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={useStyles().page}
      >
        <TrailerDetails
          {...listingProps}
          calendarPending={<Pending query={calendar} skeleton={[340]} />}
          notice={isOwn && <OwnerNotice listing={listing} />}
          reviews={listing.status !== 'draft' && <TrailerReviews listingId={listing.id} />}
          onMessageOwner={isOwn ? undefined : open('MessageOwner')}
          onAskAssistant={asOwner ? undefined : open('Assistant', pickedDates)}
        >
          {!isOwn && <ReportButton listingId={listing.id} />}
        </TrailerDetails>
      </Animated.ScrollView>
    </Screen>
  );
}
