import { Group, Stack } from '@mantine/core';
import { Paged } from '../../components/layout';
import { RecordLink } from '../../components/records/RecordLink';
import { Empty, Panel, Waiting } from '../../components/ui';
import { joinDetails } from '../../utils/format';
import { QueueIcon } from './QueueCard';
import { useUpNext } from './useUpNext';

const CAUGHT_UP = (
  <Empty
    art="rent"
    title="All caught up"
    text="Nothing needs you right now. New work shows up here by itself."
  />
);

export const UpNext = () => (
  <Panel title="Up next" note="Most pressing first" flush>
    <Paged query={useUpNext()} empty={CAUGHT_UP}>
      {(tasks) => (
        <Stack px="lg" pb="lg" pt={4}>
          {tasks.map(({ id, queue, path, title, people, since, isUrgent }) => (
            <Group key={id} justify="space-between" wrap="nowrap">
              <RecordLink
                to={path}
                picture={<QueueIcon queue={queue} tone={isUrgent ? 'bad' : 'neutral'} size={40} />}
                title={title}
                detail={joinDetails(queue.name, people.map(({ name }) => name).join(' and '))}
              />
              <Waiting since={since} queue={queue} />
            </Group>
          ))}
        </Stack>
      )}
    </Paged>
  </Panel>
);
