import { useNavigation } from '@react-navigation/native';
import { RESPONSE_HOURS } from '@towfolk/domain/trips';
import { Screen } from '../../../components/layout';
import {
  Button,
  Column,
  IconButton,
  IconDisc,
  ListRow,
  RowGroup,
  Text,
} from '../../../components/ui';
import { useListingActions } from '../../../hooks/useListingActions';
import { useViewer } from '../../../stores/session';
import { SearchCard } from './SearchCard';

export function PublishedPage({ listing, onOpenOptions }) {
  const navigation = useNavigation();
  const { payoutAccountId } = useViewer();
  const { share } = useListingActions();
  const shareButton = (
    <IconButton icon="share-outline" label="Share" onPress={() => share(listing)} />
  );
  const footer = (
    <>
      {!payoutAccountId && (
        <Button
          icon="wallet-outline"
          title="Add a payout account"
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      )}
      <Button
        kind={payoutAccountId ? 'primary' : 'secondary'}
        title="Done"
        onPress={() => navigation.popTo('Tabs', { screen: 'Host', params: { view: 'fleet' } })}
      />
    </>
  );
  return (
    <Screen title="Published" closes action={shareButton} footer={footer}>
      <Column align="center" gap="sm">
        <IconDisc name="checkmark" tone="good" size={56} />
        <Text variant="title" center role="heading" aria-level={2}>
          Your trailer is live
        </Text>
        <Text color="muted" center>
          {`Renters near ${listing.approxCity} can find it now. When one asks for it, you have up to ${RESPONSE_HOURS} hours to answer.`}
        </Text>
      </Column>
      <RowGroup>
        <ListRow
          icon="options-outline"
          title="Add options"
          detail="Instant book, weekly rates, extras, delivery and more"
          onPress={onOpenOptions}
        />
      </RowGroup>
      <SearchCard
        listing={listing}
        onPress={() => navigation.navigate('Trailer', { listingId: listing.id })}
      />
    </Screen>
  );
}
