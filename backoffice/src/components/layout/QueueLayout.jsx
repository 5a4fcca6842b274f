import { Group, Stack, Text, Title } from '@mantine/core';
import { Fragment } from 'react';
import { Navigate, NavLink, useLocation, useParams } from 'react-router';
import { Empty, NoneYet } from '../ui';
import { DetailSkeleton, QueryError } from './Loaded';
import { Page } from './Page';
import { Paged } from './Paged';
import classes from './QueueLayout.module.css';

export function QueueRow({ to, picture, title, aside, children }) {
  const { search } = useLocation();
  return (
    <NavLink to={{ pathname: to, search }} className={classes.row}>
      {picture}
      <Stack gap={2} flex={1} miw={0}>
        <Group justify="space-between" gap="xs" wrap="nowrap">
          <Text fw={600} truncate>
            {title}
          </Text>
          {aside}
        </Group>
        {children}
      </Stack>
    </NavLink>
  );
}

function DetailPlaceholder({ query, empty }) {
  // Without cached data, the list beside this pane already shows the error.
  if (query.isError) return query.data ? <QueryError query={query} /> : null;
  return query.data?.length === 0 ? <Empty {...empty} /> : <DetailSkeleton />;
}

function FirstInLine({ queue, query, empty }) {
  const { search } = useLocation();
  // A cached list may still begin with something that has been dealt with.
  const first = query.isSuccess && !query.isFetching && query.data[0];
  if (first) return <Navigate to={{ pathname: `${queue.path}/${first.id}`, search }} replace />;
  return (
    <Page title={queue.name}>
      <DetailPlaceholder query={query} empty={empty} />
    </Page>
  );
}

/** A queue beside the item that is open, which is the first in line unless the address names one. */
export function QueueLayout({ queue, query, controls, empty, renderRow, children }) {
  const { id } = useParams();
  return (
    <div className={classes.layout}>
      <section aria-label={queue.name} className={classes.list}>
        <Stack gap="sm" className={classes.header}>
          <Title order={2}>{queue.name}</Title>
          {controls}
        </Stack>
        <div className={classes.rows}>
          <Paged query={query} empty={<NoneYet>Nothing here right now.</NoneYet>}>
            {(items) => items.map((item) => <Fragment key={item.id}>{renderRow(item)}</Fragment>)}
          </Paged>
        </div>
      </section>
      <div key={id} className={classes.detail}>
        {id ? children(id) : <FirstInLine queue={queue} query={query} empty={empty} />}
      </div>
    </div>
  );
}
