import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@towfolk/domain/format';
import { PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { Screen } from '../../../components/layout';
import {
  Button,
  Column,
  IconDisc,
  Illustration,
  ListRow,
  RowGroup,
  Text,
} from '../../../components/ui';
import { useStyles } from '../HostScreen.styles';
import { LocalDraftRow } from './LocalDraftRow';
import { NearbyPrices } from './NearbyPrices';

const PROMISES = [
  {
    icon: 'pricetag',
    title: 'Listing is free',
    detail: 'No setup, monthly or host fee. You keep your whole day price.',
  },
  {
    icon: 'wallet',
    title: 'Paid to your bank',
    detail: `Renters pay in the app, and your payout goes out ${PAYOUT_DELAY_HOURS} hours after the trip starts.`,
  },
  {
    icon: 'shield-checkmark',
    title: `Damage coverage up to ${formatPrice(COVERAGE_TIERS.premium.capCents)}`,
    detail: 'Add it to every booking if you like. The renter pays for it.',
  },
  {
    icon: 'options',
    title: 'Your price, rules and days',
    detail: 'Every renter is ID verified, and you accept or decline each request.',
  },
];

export function Invitation() {
  const navigation = useNavigation();
  return (
    <Screen tabTitle="Hosting">
      <LocalDraftRow />
      <Column align="center" gap="md">
        <Illustration name="list" width={248} />
        <Text variant="title" center role="heading" aria-level={2} style={useStyles().headline}>
          Let your trailer earn its keep
        </Text>
        <Text color="muted" center>
          Free to list. You keep your whole price.
        </Text>
      </Column>
      <Button
        title="List your trailer"
        onPress={() => navigation.navigate('ListingEditor', { listingId: 'new' })}
      />
      <NearbyPrices />
      <RowGroup>
        {PROMISES.map(({ icon, ...promise }) => (
          <ListRow key={icon} leading={<IconDisc name={icon} />} {...promise} />
        ))}
      </RowGroup>
    </Screen>
  );
}
