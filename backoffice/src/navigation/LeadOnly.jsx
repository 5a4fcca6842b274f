import { IconLock } from '@tabler/icons-react';
import { Suspense } from 'react';
import { Outlet } from 'react-router';
import { DetailSkeleton, Page } from '../components/layout';
import { Empty } from '../components/ui';
import { useIsLead } from '../stores/session';

const LoadingPage = () => (
  <Page title="Loading">
    <DetailSkeleton />
  </Page>
);

/** The parent route of the pages that the server refuses to other agents. */
export function LeadOnly() {
  if (useIsLead()) {
    return (
      <Suspense fallback={<LoadingPage />}>
        <Outlet />
      </Suspense>
    );
  }
  return (
    <Page title="For leads">
      <Empty
        icon={IconLock}
        title="This page is for leads"
        text="Only a lead can set tax rates and see the business’s figures."
      />
    </Page>
  );
}
