import { Group } from '@mantine/core';
import { IconWifiOff } from '@tabler/icons-react';
import { Outlet } from 'react-router';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import classes from './Frame.module.css';
import { Sidebar } from './Sidebar';

export function Frame() {
  const connected = useLiveUpdates();
  return (
    <div className={classes.frame}>
      <Sidebar />
      <main className={classes.main}>
        {!connected && (
          <Group
            role="status"
            justify="center"
            gap="xs"
            p={8}
            fw={600}
            c="waiting"
            bg="var(--waitingTint)"
          >
            <IconWifiOff size={16} />
            Reconnecting. What you see may be out of date.
          </Group>
        )}
        <Outlet />
      </main>
    </div>
  );
}
