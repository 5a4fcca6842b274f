import { Paper, Text } from '@mantine/core';

/** Someone's own words. */
export const Quote = ({ by, children }) => (
  <Paper bg="var(--raised)" radius="md" px="md" py="sm">
    {by && (
      <Text size="xs" c="dimmed" fw={600} mb={2}>
        {by}
      </Text>
    )}
    <Text style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>{children}</Text>
  </Paper>
);
