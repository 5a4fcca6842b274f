import { formatCard, formatCardExpiry } from '@towfolk/domain/cards';
import { PagedList, Screen } from '../../components/layout';
import { EmptyState, IconButton, IconDisc, ListRow, RowGroup, Text } from '../../components/ui';
import { useCardRemoval, useSavedCards } from '../../hooks/useSavedCards';

function SavedCard({ card }) {
  const { removeCard, busy } = useCardRemoval(card);
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc name="card" tone={card.isExpired ? 'neutral' : 'brand'} />}
        title={formatCard(card)}
        detail={formatCardExpiry(card)}
        trailing={
          <IconButton
            icon="trash-outline"
            color="muted"
            label={`Remove ${formatCard(card)}`}
            busy={busy}
            onPress={removeCard}
          />
        }
      />
    </RowGroup>
  );
}

export function SavedCardsScreen() {
  const query = useSavedCards();
  const explanation = (
    <Text color="muted">
      Checkout starts with your newest card. To add one, choose “Another card” when you pay.
    </Text>
  );
  return (
    <Screen title="Saved cards" scroll={false}>
      <PagedList
        query={query}
        skeleton={[70, 70]}
        header={query.data?.length ? explanation : undefined}
        renderRow={(card) => <SavedCard key={card.id} card={card} />}
        empty={
          <EmptyState
            icon="card-outline"
            title="No saved cards"
            message="Choose “Save this card for next time” when you pay, and your next booking needs no typing."
          />
        }
      />
    </Screen>
  );
}
