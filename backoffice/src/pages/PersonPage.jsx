import { Alert, Anchor } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Link, useParams } from 'react-router';
import { personQuery } from '../api/people';
import { Columns, Heading, Loaded, Page } from '../components/layout';
import { BalancesPanel } from '../components/money/BalancesPanel';
import { StandingBadge } from '../components/records/badges';
import { ActivityPanel } from '../components/records/ActivityPanel';
import { ReportsPanel, SHORT_PAGE, TicketsPanel } from '../components/records/CasePanels';
import { MessageButton } from '../components/records/MessageButton';
import { PersonAvatar, PersonFacts } from '../components/records/people';
import { SuspensionButton } from '../components/records/sanctions';
import {
  ListingsTable,
  OWNER_COLUMN,
  RENTER_COLUMN,
  TripsTable,
} from '../components/records/tables';
import { NoneYet, Panel } from '../components/ui';

function Account({ person }) {
  const { id, idCheckId, payoutAccountId, successorId } = person;
  const more = {
    'Payout account': payoutAccountId ? 'Added' : 'None',
    'Latest ID': idCheckId && (
      <Anchor component={Link} to={`/ids/${idCheckId}`}>
        View photos
      </Anchor>
    ),
    'Signed in again': successorId && (
      <Anchor component={Link} to={`/people/${successorId}`}>
        Newest account
      </Anchor>
    ),
  };
  return (
    <>
      <Panel title="Account">
        <PersonFacts person={person} more={more} />
      </Panel>
      <TicketsPanel filter={{ userId: id }} />
      <ReportsPanel title="Reports about them" filter={{ subjectId: id }} />
      <ActivityPanel filter={{ userId: id }} />
    </>
  );
}

const Records = ({ title, table: Table, filter, without }) => (
  <Panel title={title} flush>
    <Table
      filter={{ ...SHORT_PAGE, ...filter }}
      without={without}
      empty={<NoneYet>None yet.</NoneYet>}
    />
  </Panel>
);

export function PersonPage() {
  const { id } = useParams();
  const query = useQuery(personQuery(id));
  return (
    <Page key={id} title={query.data?.name ?? 'Person'}>
      <Loaded query={query}>
        {(person) => (
          <>
            <Heading
              picture={<PersonAvatar person={person} size={60} />}
              title={person.name}
              badges={<StandingBadge person={person} />}
              subtitle={person.email}
            >
              <MessageButton person={person} />
              <SuspensionButton personId={id} />
            </Heading>
            {person.suspended && (
              <Alert color="bad" title="This account is suspended">
                {person.suspensionReason}
              </Alert>
            )}
            <Columns side={<Account person={person} />}>
              <BalancesPanel balances={person.balances} />
              <Records
                title="Listings"
                table={ListingsTable}
                filter={{ ownerId: id }}
                without={OWNER_COLUMN}
              />
              <Records
                title="Trips as a host"
                table={TripsTable}
                filter={{ ownerId: id }}
                without={OWNER_COLUMN}
              />
              <Records
                title="Trips as a renter"
                table={TripsTable}
                filter={{ renterId: id }}
                without={RENTER_COLUMN}
              />
            </Columns>
          </>
        )}
      </Loaded>
    </Page>
  );
}
