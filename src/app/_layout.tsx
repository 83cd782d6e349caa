import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/navigation/stack-options';
import { AppRoot } from '@/components/session/app-root';
import { startCrashReports } from '@/infrastructure/crash-reports';
import { useSessionState } from '@/infrastructure/session/session-state';

export { ErrorPage as ErrorBoundary } from '@/components/errors/error-page';

startCrashReports();

export default function RootLayout(): ReactElement {
  const open = useSessionState((state) => state.session.phase === 'open');
  return (
    <AppRoot>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={open}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={!open}>
          <Stack.Screen name="(guest)" />
        </Stack.Protected>
      </Stack>
    </AppRoot>
  );
}
