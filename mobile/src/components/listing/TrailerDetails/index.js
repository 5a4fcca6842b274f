import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { stayOf } from '../../calendar';
import { DeliveryOffer } from '../../delivery/DeliveryOffer';
import { LoadPlanCard } from '../../towing/TowingLinks';
import { TowCheckCard } from '../../towing/TowCheckCard';
import { Column } from '../../ui';
import { AddOnsSection } from './AddOnsSection';
import { AvailabilitySection } from './AvailabilitySection';
import { Headline, KeyFacts } from './Headline';
import { HowItWorks } from './HowItWorks';
import { OwnerCard } from './OwnerCard';
import { Description, IncludedGear, PickupArea, Rules } from './OwnerSections';
import { PhotoCarousel } from './PhotoCarousel';
import { PriceSection } from './PriceSection';
import { Specs } from './Specs';

export { useCarouselSize } from './PhotoCarousel';

/**
 * A trailer as renters see it, edge to edge. `dates` is `[picked, setPicked]`, and `children` end
 * the page. The editor's `preview` keeps its own dates, fetches nothing and leads nowhere.
 */
export function TrailerDetails({
  listing,
  blocked,
  closedDays,
  calendarPending,
  dates,
  preview,
  notice,
  reviews,
  onMessageOwner,
  onAskAssistant,
  children,
}) {
  const ownDates = useState(null);
  const [picked, setPicked] = dates ?? ownDates;
  return (
    <>
      <PhotoCarousel listing={listing} />
      <Column gap="xl" style={styles.body}>
        <Column gap="md">
          {notice}
          <Headline listing={listing} />
          <KeyFacts listing={listing} />
          {!preview && <TowCheckCard listing={listing} />}
          {!preview && <DeliveryOffer listing={listing} stay={stayOf(picked)} />}
          {!preview && <LoadPlanCard listing={listing} />}
          <OwnerCard listing={listing} preview={preview} onMessage={onMessageOwner} />
        </Column>
        <Description listing={listing} />
        <Specs listing={listing} />
        <IncludedGear listing={listing} />
        <AddOnsSection listing={listing} />
        <AvailabilitySection {...{ listing, blocked, closedDays, picked }} onPick={setPicked}>
          {calendarPending}
        </AvailabilitySection>
        <PriceSection {...{ listing, blocked, closedDays, picked }} isPreview={preview} />
        <Rules listing={listing} />
        {reviews}
        <PickupArea listing={listing} />
        <HowItWorks listing={listing} onAskAssistant={onAskAssistant} />
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.gutter, paddingTop: space.lg },
});
