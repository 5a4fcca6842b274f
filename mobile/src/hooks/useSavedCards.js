import { formatCard } from '@towfolk/domain/cards';
import { paymentMethodKeys } from '../api/keys';
import { fetchSavedCards, removeSavedCard } from '../api/payments';
import { confirm } from '../stores/question';
import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

/** Newest first. */
export const useSavedCards = () =>
  usePagedQuery(paymentMethodKeys.list, (cursor) => fetchSavedCards({ cursor }));

export function useCardRemoval(card) {
  const { run, busy } = useAction(() => removeSavedCard(card.id), {
    refreshes: [paymentMethodKeys.subject],
    success: 'Card removed',
  });

  async function removeCard() {
    const isConfirmed = await confirm({
      title: `Remove your ${formatCard(card)}?`,
      message:
        'Trips that you already booked with it stay on it, along with their late days and fees.',
      confirmLabel: 'Remove card',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) await run();
  }

  return { removeCard, busy };
}
