import { Button } from '@mantine/core';
import { IconAlertTriangle, IconZoomQuestion } from '@tabler/icons-react';
import { Link } from 'react-router';
import { Page } from '../components/layout';
import { Empty } from '../components/ui';

export const NotFoundPage = () => (
  <Page title="Not found">
    <Empty icon={IconZoomQuestion} title="Nothing here" text="There is no page at this address.">
      <Button component={Link} to="/">
        Go to Today
      </Button>
    </Empty>
  </Page>
);

export const CrashPage = () => (
  <Page title="Something went wrong">
    <Empty
      icon={IconAlertTriangle}
      tone="bad"
      title="Something went wrong"
      text="This page couldn’t be shown. What you already saved is safe."
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </Empty>
  </Page>
);
