import { Avatar, Box, Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import {
  IconCheck,
  IconDeviceDesktop,
  IconLogout,
  IconMoon,
  IconSelector,
  IconSun,
} from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import { agentName } from '@towfolk/domain/staff';
import { signOut } from '../api/auth';
import { endSession, useSession } from '../stores/session';
import classes from './Sidebar.module.css';

const APPEARANCES = [
  { scheme: 'auto', name: 'System', icon: IconDeviceDesktop },
  { scheme: 'light', name: 'Light', icon: IconSun },
  { scheme: 'dark', name: 'Dark', icon: IconMoon },
];

export function AgentMenu() {
  const { email } = useSession();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  // This browser forgets the session even when the server can't be told.
  const leave = useMutation({
    mutationFn: signOut,
    onSettled: () => endSession(),
  });
  return (
    <Menu position="top-start" width={208} shadow="md">
      <Menu.Target>
        <UnstyledButton className={classes.agent} aria-label={`Account: ${email}`}>
          <Avatar color="neutral" size={36}>
            {agentName(email)[0]}
          </Avatar>
          <Box flex={1} miw={0} className={classes.wideOnly}>
            <Text fw={600}>{agentName(email)}</Text>
            <Text size="xs" c="dimmed" truncate>
              {email}
            </Text>
          </Box>
          <IconSelector size={16} className={classes.wideOnly} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Appearance</Menu.Label>
        {APPEARANCES.map(({ scheme, name, icon: Icon }) => (
          <Menu.Item
            key={scheme}
            aria-current={scheme === colorScheme}
            leftSection={<Icon size={16} />}
            rightSection={scheme === colorScheme && <IconCheck size={16} />}
            onClick={() => setColorScheme(scheme)}
          >
            {name}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<IconLogout size={16} />} onClick={() => leave.mutate()}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
