import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/queryClient';
import { router } from './navigation/router';
import { SignInPage } from './pages/SignInPage';
import { useSession } from './stores/session';
import { resolveVariables, theme } from './theme';

export function BackOffice() {
  const { token } = useSession();
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveVariables}
      defaultColorScheme="auto"
    >
      <QueryClientProvider client={queryClient}>
        <Notifications position="top-center" limit={2} />
        {token ? <RouterProvider router={router} /> : <SignInPage />}
      </QueryClientProvider>
    </MantineProvider>
  );
}
