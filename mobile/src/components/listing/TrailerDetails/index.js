import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { stayOf } from '../../calendar';
import { DeliveryOffer } from '../../delivery/DeliveryOffer';
import { TowCheckCard } from '../../towing/TowCheckCard';
import { LoadPlanCard } from '../../towing/TowingLinks';
import { Column } from '../../ui';
import { AvailabilitySection } from './AvailabilitySection';
import { DetailRows } from './DetailRows';
import { Headline, KeyFacts } from './Headline';
import { HostCard } from './HostCard';
import { PhotoCarousel } from './PhotoCarousel';

export { useCarouselSize } from './PhotoCarousel';

/** The top of a trailer's page, edge to edge, which needs only a search card's fields. `children` follow. */
export function TrailerOverview({ listing, distanceMi, notice, children }) {
  return (
    <>
      <PhotoCarousel listing={listing} />
      <Column gap="md" style={styles.body}>
        {notice}
        <Headline listing={listing} distanceMi={distanceMi} />
        <KeyFacts listing={listing} />
        {children}
      </Column>
    </>
  );
}

/**
 * What follows the overview. `dates` is `[picked, setPicked]`. The editor's `preview` keeps its own
 * dates, fetches nothing and leads nowhere.
 */
export function TrailerDetails({
  listing,
  blocked,
  closedDays,
  calendarPending,
  dates,
  distance,
  preview,
  onMessageOwner,
  onAskAssistant,
  reportButton,
}) {
  const ownDates = useState(null);
  const [picked, setPicked] = dates ?? ownDates;
  return (
    <>
      {!preview && (
        <Column gap="sm">
          <TowCheckCard listing={listing} />
          <DeliveryOffer listing={listing} stay={stayOf(picked)} />
          <LoadPlanCard listing={listing} />
        </Column>
      )}
      <DetailRows listing={listing} distance={distance} />
      <AvailabilitySection
        {...{ listing, blocked, closedDays, picked }}
        isPreview={preview}
        onPick={setPicked}
      >
        {calendarPending}
      </AvailabilitySection>
      <HostCard
        listing={listing}
        preview={preview}
        onMessage={onMessageOwner}
        onAskAssistant={onAskAssistant}
        reportButton={reportButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
