import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import {
  isFailure,
  messageOf,
  type ApiError,
} from '@/infrastructure/api/api-error';
import { dismissSnack, showSnack } from '@/ui';

export interface Action<Input> {
  /** Does nothing while an earlier run is under way, so a double tap sends one request. */
  run(input: Input): void;
  busy: boolean;
  /** The server's reason for saying no to the last run. Show it on the screen. */
  refusal: ApiError | null;
  /** Takes back the retry toast. Call it when the screen no longer shows what Retry would send. */
  withdrawRetry(): void;
}

/** Something the member asks the server to do. A failure that is not a refusal shows the retry toast. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onRefusal?: (refusal: ApiError) => void,
): Action<Input> {
  const running = useRef(false);
  const hideToast = useRef<() => void>(undefined);
  const withdrawRetry = useCallback(() => hideToast.current?.(), []);
  useEffect(() => withdrawRetry, [withdrawRetry]);
  const mutation = useMutation({
    mutationFn: perform,
    onSettled: () => (running.current = false),
    onError(error, input) {
      if (isFailure(error, 'refused')) onRefusal?.(error);
      else if (!isFailure(error, 'signed-out'))
        hideToast.current = showSnack(messageOf(error), {
          label: 'Retry',
          run: () => run(input),
        });
    },
  });
  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    dismissSnack();
    mutation.mutate(input);
  }
  const { error } = mutation;
  return {
    run,
    withdrawRetry,
    busy: mutation.isPending,
    refusal: isFailure(error, 'refused') ? error : null,
  };
}
