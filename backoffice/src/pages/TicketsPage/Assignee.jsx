import { Button, Menu, Text } from '@mantine/core';
import { IconCheck, IconChevronDown, IconUser } from '@tabler/icons-react';
import { useQuery } from '@tanstack/react-query';
import { agentName } from '@towfolk/domain/staff';
import { agentsQuery } from '../../api/queues';
import { assignTicket } from '../../api/tickets';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../stores/session';

export function Assignee({ ticket: { id, assignee } }) {
  const { email: me } = useSession();
  const agents = useQuery(agentsQuery).data?.items ?? [];
  const assign = useAction((to) => assignTicket(id, { from: assignee, to }));
  const nameOf = (email) => (email === me ? 'You' : email ? agentName(email) : 'Unassigned');
  return (
    <Menu position="bottom-end" width={260} shadow="md">
      <Menu.Target>
        <Button
          variant="default"
          aria-label={`Assignee: ${nameOf(assignee)}`}
          leftSection={<IconUser size={18} />}
          rightSection={<IconChevronDown size={16} />}
          loading={assign.isPending}
        >
          {nameOf(assignee)}
        </Button>
      </Menu.Target>
      <Menu.Dropdown mah="60vh" style={{ overflowY: 'auto' }}>
        <Menu.Label>Assign to</Menu.Label>
        {[...new Set([me, ...agents, null])].map((email) => (
          <Menu.Item
            key={email}
            rightSection={email === assignee && <IconCheck size={16} />}
            onClick={() => email !== assignee && assign.mutate(email)}
          >
            {nameOf(email)}
            <Text size="xs" c="dimmed" truncate>
              {email}
            </Text>
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
