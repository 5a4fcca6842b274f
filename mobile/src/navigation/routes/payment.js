import { ReceiptScreen } from '../../screens/ReceiptScreen';
import { SavedCardsScreen } from '../../screens/SavedCardsScreen';

export const paymentRoutes = {
  Receipt: { screen: ReceiptScreen, path: 'trips/:bookingId/receipt', needs: 'account' },
  SavedCards: { screen: SavedCardsScreen, path: 'settings/cards', needs: 'account' },
};
