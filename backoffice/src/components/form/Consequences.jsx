import { Paper } from '@mantine/core';
import { Facts } from '../ui';

/** What an action will do, in figures, before it is confirmed. */
export const Consequences = ({ facts }) => (
  <Paper bg="var(--raised)" radius="md" px="md" py="sm" aria-live="polite">
    <Facts facts={facts} />
  </Paper>
);
