import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ApiError } from '@/infrastructure/api/api-error';
import { ActionButton, Notice } from '@/ui';

/** The way on that signing in opens, for each refusal that has one. */
const SIGN_IN_LABELS: Record<string, string> = {
  not_refillable: 'Sign in to request a renewal',
  already_ordered: 'Sign in to see the order',
  no_address: 'Sign in to add an address',
  too_many_attempts: 'Sign in instead',
};

export function GuestRefusal({
  refusal,
}: {
  refusal: ApiError | null;
}): ReactElement | null {
  if (!refusal) return null;
  const label = SIGN_IN_LABELS[refusal.problem.code ?? ''];
  return (
    <>
      <Notice tone="bad" text={refusal.message} />
      {label && (
        <ActionButton
          label={label}
          kind="secondary"
          onPress={() => router.push('/sign-in')}
        />
      )}
    </>
  );
}
