import { Group, Paper, Stack, Text, Title } from '@mantine/core';

/** A titled card. `flush` content, like a table, runs to its edges. */
export const Panel = ({ title, note, aside, flush, children }) => (
  <Paper component="section" aria-label={title} withBorder style={{ overflow: 'clip' }}>
    {title && (
      <Group justify="space-between" wrap="nowrap" px="lg" pt="md" pb="sm">
        <Title order={2} size="h3">
          {title}
        </Title>
        {note && (
          <Text size="sm" c="dimmed">
            {note}
          </Text>
        )}
        {aside}
      </Group>
    )}
    {flush ? (
      children
    ) : (
      <Stack p="lg" pt={title ? 0 : 'lg'}>
        {children}
      </Stack>
    )}
  </Paper>
);
