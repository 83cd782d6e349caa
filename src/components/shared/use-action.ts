import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { ApiError, isFailure, messageOf } from '@/infrastructure/api/api-error';
import { dismissSnack, showSnack } from '@/ui';

export interface Action<Input> {
  /** Does nothing while an earlier run is under way, so a double tap sends one request. */
  run(input: Input): void;
  busy: boolean;
  /** The server's reason for saying no to the last run. Show it on the screen. */
  refusal: ApiError | null;
}

/** Something the member asks the server to do. A failure that is not a refusal shows the retry toast. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onRefusal?: (refusal: ApiError) => void,
): Action<Input> {
  const running = useRef(false);
  const mutation = useMutation({
    mutationFn: perform,
    onSettled: () => (running.current = false),
    onError(error, input) {
      if (isFailure(error, 'refused')) onRefusal?.(error);
      else if (!isFailure(error, 'signed-out'))
        showSnack(messageOf(error), { label: 'Retry', run: () => run(input) });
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
    busy: mutation.isPending,
    refusal:
      error instanceof ApiError && error.kind === 'refused' ? error : null,
  };
}
