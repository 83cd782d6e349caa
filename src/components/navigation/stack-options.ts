import { palette } from '@/ui';

/** Pages draw their own title bars. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: palette.page },
} as const;
