import { PAYOUT_DELAY_HOURS } from '@towfolk/domain/payouts';
import { RESPONSE_HOURS } from '@towfolk/domain/trips';
import { PayoutCard } from '../../../components/hosting/PayoutCard';
import { AgendaRow, withDayHeadings } from './AgendaRow';
import { FleetCard } from './FleetCard';
import { LocalDraftRow } from './LocalDraftRow';
import { PayoutOverview, PayoutTools } from './PayoutTools';
import { RequestCard } from './RequestCard';
import { MonthTotal, TrailerTotal } from './TotalCards';
import { firstDayShown, WeekHeader } from './WeekHeader';
import { WeekLegend, WeekRow } from './WeekRow';

export const TABS = {
  listings: { label: 'Listings', views: ['fleet'] },
  requests: { label: 'Requests', views: ['requests'] },
  upcoming: { label: 'Upcoming', views: ['agenda', 'week'] },
  payouts: { label: 'Payouts', views: ['months', 'trailers', 'payouts'] },
};

const NO_TRAILERS = {
  trailer: 'utility',
  title: 'No published trailers',
  message: 'Listing is free, and takes about three minutes.',
  offersListing: true,
};

const PAYOUT_VIEW = {
  Header: PayoutTools,
  empty: {
    icon: 'wallet-outline',
    title: 'No payouts yet',
    message: `Accept a request and its payout shows here. It goes out ${PAYOUT_DELAY_HOURS} hours after the trip starts.`,
  },
};

const sinceChartStart = ({ summary }) => ({ from: summary.months[0].month });

export const VIEWS = {
  fleet: {
    renderRow: (row) => <FleetCard key={row.id} trailer={row} />,
    Header: LocalDraftRow,
    empty: NO_TRAILERS,
  },
  requests: {
    renderRow: (row) => <RequestCard key={row.id} booking={row} />,
    empty: {
      icon: 'checkmark-done',
      tone: 'good',
      title: 'No requests waiting',
      message: `New ones show up here as they come in. You have up to ${RESPONSE_HOURS} hours to answer.`,
    },
  },
  agenda: {
    label: 'Upcoming trips',
    toRows: withDayHeadings,
    renderRow: (row) => <AgendaRow row={row} />,
    empty: {
      trailer: 'enclosed',
      title: 'No upcoming trips',
      message: 'Accept a request, and its pickup and return show here day by day.',
    },
  },
  week: {
    label: 'Calendar',
    filterOf: (context) => ({ firstDay: firstDayShown(context) }),
    renderRow: (row) => <WeekRow trailer={row} />,
    Header: WeekLegend,
    StickyHeader: WeekHeader,
    empty: NO_TRAILERS,
  },
  months: {
    ...PAYOUT_VIEW,
    label: 'By month',
    Header: PayoutOverview,
    renderRow: (row) => <MonthTotal total={row} />,
  },
  trailers: {
    ...PAYOUT_VIEW,
    label: 'By trailer',
    filterOf: sinceChartStart,
    renderRow: (row, context) => <TrailerTotal total={row} {...sinceChartStart(context)} />,
  },
  payouts: {
    ...PAYOUT_VIEW,
    label: 'All',
    renderRow: (row) => <PayoutCard payout={row} />,
  },
};
