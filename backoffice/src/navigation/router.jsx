import { lazy } from 'react';
import { createBrowserRouter } from 'react-router';
import { AuditPage } from '../pages/AuditPage';
import { BillsPage } from '../pages/BillsPage';
import { DisputesPage } from '../pages/DisputesPage';
import { IdsPage } from '../pages/IdsPage';
import { LedgerPage } from '../pages/LedgerPage';
import { ListingPage } from '../pages/ListingPage';
import { LookUpPage } from '../pages/LookUpPage';
import { PaymentsPage } from '../pages/PaymentsPage';
import { PersonPage } from '../pages/PersonPage';
import { CrashPage, NotFoundPage } from '../pages/ProblemPages';
import { ReportsPage } from '../pages/ReportsPage';
import { TaxPage } from '../pages/TaxPage';
import { TicketsPage } from '../pages/TicketsPage';
import { TodayPage } from '../pages/TodayPage';
import { TripPage } from '../pages/TripPage';
import { Frame } from './Frame';
import { LeadOnly } from './LeadOnly';

// Only this page needs the chart library.
const NumbersPage = lazy(() => import('../pages/NumbersPage'));

const pages = [
  { index: true, Component: TodayPage },
  { path: 'ids/:id?', Component: IdsPage },
  { path: 'tickets/:id?', Component: TicketsPage },
  { path: 'disputes', Component: DisputesPage },
  { path: 'disputes/:id', Component: TripPage },
  { path: 'bills', Component: BillsPage },
  { path: 'bills/:id', Component: TripPage },
  { path: 'reports/:id?', Component: ReportsPage },
  { path: 'payments', Component: PaymentsPage },
  { path: 'look-up', Component: LookUpPage },
  { path: 'people/:id', Component: PersonPage },
  { path: 'listings/:id', Component: ListingPage },
  { path: 'trips/:id', Component: TripPage },
  { path: 'audit', Component: AuditPage },
  {
    Component: LeadOnly,
    children: [
      { path: 'numbers', Component: NumbersPage },
      { path: 'ledger', Component: LedgerPage },
      { path: 'tax', Component: TaxPage },
    ],
  },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [{ Component: Frame, children: [{ ErrorBoundary: CrashPage, children: pages }] }],
  { basename: import.meta.env.BASE_URL },
);
