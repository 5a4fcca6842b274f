import { dayIn } from '@towfolk/domain/dates';
import { getDeviceTimeZone, formatFullDay } from '@towfolk/domain/format';
import { PagedList, Screen } from '../../components/layout';
import { Avatar, Button, EmptyState, ListRow, RowGroup, Text } from '../../components/ui';
import { useBlockedPeople, useBlocking } from '../../hooks/useBlocking';

function BlockedPerson({ person }) {
  const { unblock } = useBlocking(person);
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar person={person} />}
        title={person.name}
        detail={formatFullDay(dayIn(person.blockedAt, getDeviceTimeZone()))}
        trailing={
          <Button
            compact
            kind="secondary"
            title="Unblock"
            label={`Unblock ${person.name}`}
            busy={unblock.busy}
            onPress={unblock.run}
          />
        }
      />
    </RowGroup>
  );
}

export function BlockedPeopleScreen() {
  const query = useBlockedPeople();
  const explanation = (
    <Text color="muted">
      You and these people can’t message each other or request each other’s trailers.
    </Text>
  );
  return (
    <Screen title="Blocked people" scroll={false}>
      <PagedList
        query={query}
        skeleton={[70, 70]}
        header={query.data?.length ? explanation : undefined}
        renderRow={(person) => <BlockedPerson key={person.id} person={person} />}
        empty={
          <EmptyState
            icon="hand-left-outline"
            title="You haven’t blocked anyone"
            message="To stop someone’s messages and requests, open your conversation with them and choose Block in its menu."
          />
        }
      />
    </Screen>
  );
}
