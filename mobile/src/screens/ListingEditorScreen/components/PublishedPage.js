import { useNavigation } from '@react-navigation/native';
import { PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { RESPONSE_HOURS } from '@towfolk/domain/trips';
import { Screen } from '../../../components/layout';
import { Button, Column, IconDisc, ListRow, RowGroup, Text } from '../../../components/ui';
import { useViewer } from '../../../stores/session';
import { SearchCard } from './SearchCard';

export function PublishedPage({ listing }) {
  const navigation = useNavigation();
  const { payoutAccountId } = useViewer();
  const footer = (
    <Button title="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Host' })} />
  );
  return (
    <Screen title="Published" closes footer={footer}>
      <Column align="center" gap="sm">
        <IconDisc name="checkmark" tone="good" size={56} />
        <Text variant="title" center role="heading" aria-level={2}>
          Your trailer is live
        </Text>
        <Text color="muted" center>
          {`Renters near ${listing.approxCity} can find it now. When one asks for it, you have up to ${RESPONSE_HOURS} hours to answer.`}
        </Text>
      </Column>
      <SearchCard
        listing={listing}
        onPress={() => navigation.navigate('Trailer', { listingId: listing.id })}
      />
      {!payoutAccountId && (
        <RowGroup>
          <ListRow
            leading={<IconDisc name="wallet" />}
            title="Add a payout account"
            detail={`You’re paid ${PAYOUT_DELAY_HOURS} hours after each trip starts.`}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
