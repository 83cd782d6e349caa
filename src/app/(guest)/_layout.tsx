import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/navigation/stack-options';

export const unstable_settings = { anchor: 'welcome' };

export default function GuestLayout(): ReactElement {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
