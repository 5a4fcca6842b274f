import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { LoadedScreen, Screen } from '../../components/layout';
import { OwnListingGone } from '../../components/listing/OwnListingGone';
import { EmptyState } from '../../components/ui';
import { useOwnListing } from '../../hooks/useOwnListing';
import { startListing } from '../../services/listingDrafts';
import { useViewer } from '../../stores/session';
import { OverviewPage } from './components/OverviewPage';
import { PublishedPage } from './components/PublishedPage';
import { StepPage } from './components/StepPage';
import { STEP_IDS } from './steps';
import { useEditorFlow } from './useEditorFlow';
import { useListingForm } from './useListingForm';
import { useUnsentListing } from './useUnsentListing';

function NewListing({ navigation }) {
  const ownerId = useViewer().id;
  useEffect(() => {
    navigation.setParams({ listingId: startListing(ownerId), step: STEP_IDS[0] });
  }, [navigation, ownerId]);
  return <Screen title="List a trailer" closes />;
}

function Editor({ id, listing }) {
  const form = useListingForm(id, listing);
  const flow = useEditorFlow(form);
  if (flow.published) return <PublishedPage listing={listing} onOpenOptions={flow.openOptions} />;
  if (!flow.stepId) return <OverviewPage form={form} flow={flow} />;
  return <StepPage key={flow.stepId} form={form} flow={flow} />;
}

function NotOwnerPage({ listingId }) {
  const navigation = useNavigation();
  return (
    <Screen title="Listing" closes>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="This isn’t your listing"
        message="Only its host can edit it."
        action={{
          title: 'See the trailer',
          onPress: () => navigation.replace('Trailer', { listingId }),
        }}
      />
    </Screen>
  );
}

function LoadedEditor({ id }) {
  const viewerId = useViewer()?.id;
  const unsent = useUnsentListing(id);
  const query = useOwnListing(id, { enabled: !unsent });
  if (!unsent && query.error?.status === 404) return <OwnListingGone listingId={id} />;
  // GET /listings/:id answers anyone for an active listing.
  if (query.data && query.data.ownerId !== viewerId) return <NotOwnerPage listingId={id} />;
  return (
    <LoadedScreen
      query={unsent ? { data: unsent } : query}
      title="Your listing"
      closes
      skeleton={[110, 440]}
    >
      {(listing) => <Editor id={id} listing={listing} />}
    </LoadedScreen>
  );
}

/** Guides a draft step by step, and opens any one step of a published listing. */
export function ListingEditorScreen({ route, navigation }) {
  const { listingId } = route.params;
  if (listingId === 'new') return <NewListing navigation={navigation} />;
  return <LoadedEditor key={listingId} id={listingId} />;
}
