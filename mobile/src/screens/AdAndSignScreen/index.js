import { isListingActionAllowed } from '@towfolk/domain/listings';
import { buildClassifiedAd } from '@towfolk/domain/site';
import { Platform } from 'react-native';
import { OwnTrailerHeading } from '../../components/hosting/OwnTrailerHeading';
import { LoadedScreen, Screen } from '../../components/layout';
import { HiddenListingNotice } from '../../components/listing/HiddenListingNotice';
import { OwnListingGone } from '../../components/listing/OwnListingGone';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  IconDisc,
  IconLine,
  Row,
  Section,
  Text,
  Titled,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useOwnListing } from '../../hooks/useOwnListing';
import { copyText } from '../../services/clipboard';
import { getShareUrl } from '../../services/shareUrl';
import { useSignExport } from './useSignExport';

const TITLE = 'Ad and sign';

const SIGN_BUTTON = Platform.select({
  web: { title: 'Download the sign', icon: 'download-outline' },
  default: { title: 'Print or save the sign', icon: 'print-outline' },
});

function SignSection({ listingId }) {
  const { run, busy } = useSignExport(listingId);
  return (
    <Section title="Sign for the trailer">
      <Card>
        <Row gap="md" align="flex-start">
          <IconDisc name="qr-code-outline" size={44} />
          <Titled
            title="“Rent me”, with a QR code"
            detail="One page, with today’s price. Laminate it, and keep it clear of the lights and plate."
          />
        </Row>
        <Button {...SIGN_BUTTON} compact kind="secondary" busy={busy} onPress={run} />
      </Card>
    </Section>
  );
}

function AdSection({ listing }) {
  const { title, body } = buildClassifiedAd(listing, getShareUrl(listing.id));
  const titleCopy = useAction(() => copyText(title), { success: 'Title copied' });
  const adCopy = useAction(() => copyText(`${title}\n\n${body}`), { success: 'Ad copied' });
  return (
    <Section
      title="Classified ad"
      hint="Paste it into Craigslist, Facebook Marketplace or Nextdoor."
    >
      <Card>
        <Row wrap>
          <Button grow compact icon="copy-outline" title="Copy ad" onPress={adCopy.run} />
          <Button compact kind="secondary" title="Copy title" onPress={titleCopy.run} />
        </Row>
        <Divider />
        <Text variant="strong" selectable>
          {title}
        </Text>
        <Text variant="caption" selectable>
          {body}
        </Text>
      </Card>
    </Section>
  );
}

export function AdAndSignScreen({ route }) {
  const { listingId } = route.params;
  const query = useOwnListing(listingId);
  if (query.error?.status === 404) return <OwnListingGone listingId={listingId} />;
  return (
    <LoadedScreen query={query} title={TITLE} skeleton={[180, 320]}>
      {(listing) =>
        isListingActionAllowed(listing, 'share') ? (
          <Screen title={TITLE}>
            <OwnTrailerHeading listing={listing}>
              <IconLine icon="link-outline">Find renters outside Towfolk</IconLine>
            </OwnTrailerHeading>
            <SignSection listingId={listingId} />
            <AdSection listing={listing} />
          </Screen>
        ) : (
          <Screen title={TITLE}>
            <HiddenListingNotice listing={listing} />
            <EmptyState
              icon="eye-off-outline"
              title="Renters can’t see this listing"
              message="The ad and the sign link to its page. They’re ready as soon as it’s live."
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
