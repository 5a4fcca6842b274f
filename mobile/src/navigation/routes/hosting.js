import { useRequestCount } from '../../hooks/useHosting';
import { AttentionScreen } from '../../screens/AttentionScreen';
import { EarningsScreen } from '../../screens/EarningsScreen';
import { HostScreen } from '../../screens/HostScreen';
import { PayoutAccountScreen } from '../../screens/PayoutAccountScreen';

export const hostingRoutes = {
  Host: { screen: HostScreen, path: 'host', tab: { icon: 'key', useBadgeCount: useRequestCount } },
  Attention: { screen: AttentionScreen, path: 'host/attention', needs: 'account' },
  Earnings: { screen: EarningsScreen, path: 'host/earnings', needs: 'account' },
  PayoutAccount: { screen: PayoutAccountScreen, path: 'payout-account', needs: 'verified' },
};
