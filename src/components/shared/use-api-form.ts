import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { ApiError } from '@/infrastructure/api/api-error';

import { useAction } from './use-action';

export interface ApiForm<
  Input extends FieldValues,
  Output,
> extends UseFormReturn<Input, unknown, Output> {
  submit(): void;
  busy: boolean;
  /** A refusal that belongs to no field of this form. Show it above the button. */
  refusal: ApiError | null;
}

/**
 * A form checked by the same schema as its route. What was typed stays when the request fails, and the server's
 * messages appear beside their fields. `send` gets the values as typed, which is what routes take, and as read.
 */
export function useApiForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  send: (typed: Input, read: Output) => Promise<unknown>,
): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const ownFields = (refusal: ApiError): [string, string][] =>
    Object.entries(refusal.problem.fields ?? {}).filter(
      ([field]) => field in defaultValues,
    );
  const { run, busy, refusal, withdrawRetry } = useAction(
    ([typed, read]: [Input, Output]) => send(typed, read),
    (refused) => {
      for (const [field, message] of ownFields(refused))
        form.setError(field as Path<Input>, { message }, { shouldFocus: true });
    },
  );
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: withdrawRetry }),
    [subscribe, withdrawRetry],
  );
  return {
    ...form,
    submit: () =>
      void form.handleSubmit((read) => run([form.getValues(), read]))(),
    busy,
    refusal: refusal && ownFields(refusal).length === 0 ? refusal : null,
  };
}
