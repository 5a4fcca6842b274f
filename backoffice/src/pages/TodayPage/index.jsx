import { Anchor, SimpleGrid, Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { formatMoment } from '@towfolk/domain/format';
import { agentName } from '@towfolk/domain/staff';
import { Link } from 'react-router';
import { queuesQuery } from '../../api/queues';
import { Columns, Heading, Loaded, Page } from '../../components/layout';
import { ActivityPanel } from '../../components/records/ActivityPanel';
import { TicketsPanel } from '../../components/records/CasePanels';
import { QUEUES } from '../../navigation/queues';
import { useNow } from '../../stores/clock';
import { useSession } from '../../stores/session';
import { QueueCard } from './QueueCard';
import { UpNext } from './UpNext';

const EachQueue = ({ children }) => (
  <SimpleGrid cols={{ base: 3, xl: Object.keys(QUEUES).length }}>
    {Object.keys(QUEUES).map(children)}
  </SimpleGrid>
);

const SKELETON = <EachQueue>{(key) => <Skeleton key={key} height={164} radius="lg" />}</EachQueue>;

export function TodayPage() {
  const { email } = useSession();
  return (
    <Page title="Today">
      <Heading title={`Hello, ${agentName(email)}`} subtitle={formatMoment(useNow())} />
      <Loaded query={useQuery(queuesQuery)} skeleton={SKELETON}>
        {(counts) => (
          <EachQueue>
            {(key) => <QueueCard key={key} queue={QUEUES[key]} {...counts[key]} />}
          </EachQueue>
        )}
      </Loaded>
      <Columns
        side={
          <>
            <TicketsPanel
              title="Your tickets"
              filter={{ view: 'mine' }}
              none="Tickets that you answer or take stay here until they’re closed."
            />
            <ActivityPanel
              title="Team activity"
              aside={
                <Anchor component={Link} to="/audit">
                  Audit log
                </Anchor>
              }
            />
          </>
        }
      >
        <UpNext />
      </Columns>
    </Page>
  );
}
