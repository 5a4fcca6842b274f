import { Badge, Group, Paper, Text, ThemeIcon } from '@mantine/core';
import { IconCheck } from '@tabler/icons-react';
import { formatQueueCount } from '@towfolk/domain/staff';
import { Link } from 'react-router';
import { Waiting } from '../../components/ui';
import classes from './QueueCard.module.css';

export const QueueIcon = ({ queue: { icon: Icon }, tone = 'brand', size = 36 }) => (
  <ThemeIcon variant="light" color={tone} size={size}>
    <Icon size={20} stroke={1.75} />
  </ThemeIcon>
);

export const QueueCard = ({ queue, count, oldestAt }) => (
  <Paper component={Link} to={queue.path} withBorder className={classes.card}>
    <Group gap="xs" wrap="nowrap">
      <QueueIcon queue={queue} tone={count ? 'brand' : 'neutral'} />
      <Text fw={600}>{queue.name}</Text>
    </Group>
    <Group gap={8} align="baseline">
      <span className={classes.count}>{formatQueueCount(count)}</span>
      <Text c="dimmed">{queue.task}</Text>
    </Group>
    {count ? (
      <Waiting since={oldestAt} queue={queue} prefix="Oldest" />
    ) : (
      <Badge color="good" leftSection={<IconCheck size={13} />}>
        All clear
      </Badge>
    )}
  </Paper>
);
