import { Button, Group, Skeleton, Stack } from '@mantine/core';
import { IconPlugConnectedX, IconZoomQuestion } from '@tabler/icons-react';
import { Link } from 'react-router';
import { Empty } from '../ui';
import { Columns } from './Page';

const LOADING = { role: 'progressbar', 'aria-label': 'Loading' };
const MISSING_CODES = ['not_found', 'invalid_input'];

export const RowsSkeleton = (props) => (
  <Stack gap="lg" p="lg" {...LOADING} {...props}>
    {['62%', '48%', '70%'].map((width) => (
      <Group key={width} gap="sm">
        <Skeleton circle height={38} />
        <Stack gap={8} flex={1}>
          <Skeleton height={12} width={width} />
          <Skeleton height={10} width="36%" />
        </Stack>
      </Group>
    ))}
  </Stack>
);

export const DetailSkeleton = (props) => (
  <Stack gap="lg" {...LOADING} {...props}>
    <Stack gap="xs">
      <Skeleton height={28} width={280} />
      <Skeleton height={14} width={180} />
    </Stack>
    <Columns side={<Skeleton height={260} radius="lg" />}>
      <Skeleton height={260} radius="lg" />
      <Skeleton height={160} radius="lg" />
    </Columns>
  </Stack>
);

export function QueryError({ query: { error, refetch } }) {
  if (MISSING_CODES.includes(error.code)) {
    return (
      <Empty icon={IconZoomQuestion} title="Nothing here" text="This link matches no record.">
        <Button component={Link} to="/look-up" variant="default">
          Go to Look up
        </Button>
      </Empty>
    );
  }
  return (
    <Empty
      icon={IconPlugConnectedX}
      tone="bad"
      title="This didn’t load"
      text={error.message}
      role="alert"
    >
      <Button variant="default" onClick={() => refetch()}>
        Retry
      </Button>
    </Empty>
  );
}

/** `children(data)` once the query has data; until then its skeleton, or its error with Retry. */
export function Loaded({ query, skeleton = <DetailSkeleton />, children }) {
  if (query.data) return children(query.data);
  return query.isError ? <QueryError query={query} /> : skeleton;
}
