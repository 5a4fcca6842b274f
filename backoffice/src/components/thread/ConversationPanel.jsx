import { Box } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Panel } from '../ui';
import { Thread } from './Thread';

/** What two people wrote to each other. */
export const ConversationPanel = ({ messagesQuery, people }) => (
  <Panel title="Conversation" note="Read only" flush>
    <Box bg="var(--page)" m="lg" mt={0} bdrs="md">
      <Thread query={useInfiniteQuery(messagesQuery)} people={people} maxHeight={480} />
    </Box>
  </Panel>
);
