import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { checkoutSchema } from '@/domain/orders/contracts';
import { DAY_MS } from '@/domain/shared/calendar';

import { isFailure } from '../api/api-error';
import { savedKey } from '../offline/saved-resource';
import type { Vault } from '../offline/vault';

/** Something that only this device holds for a member, encrypted, so that it outlasts a restart. */
export interface DraftKind<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** A request whose reply has not come. */
export interface Unanswered<Body> {
  key: string;
  body: Body;
  sentAt: number;
}

export const unansweredKind = <Body>(
  name: string,
  body: z.ZodType<Body>,
): DraftKind<Unanswered<Body>> => ({
  name,
  schema: z
    .object({ key: z.string(), body, sentAt: z.number() })
    // Months later the same cart means a new order, which an old key would swallow.
    .refine(({ sentAt }) => Date.now() - sentAt < 7 * DAY_MS),
});

export const cartDraft: DraftKind<string[]> = {
  name: 'cart',
  schema: z.array(z.string()),
};
export const unansweredOrder = unansweredKind(
  'unanswered-order',
  checkoutSchema,
);

/** One member's draft. When the device cannot store it, it lasts for this sign-in. */
export class Draft<Value> {
  readonly query: UseQueryOptions<Value | null>;

  constructor(
    private readonly client: QueryClient,
    private readonly vault: Vault,
    private readonly kind: DraftKind<Value>,
    private readonly profileId: string,
  ) {
    this.query = {
      queryKey: savedKey(kind, profileId),
      queryFn: async () =>
        kind.schema.safeParse((await vault.read(profileId, kind.name))?.json)
          .data ?? null,
      staleTime: Infinity,
      gcTime: Infinity,
      refetchOnReconnect: false,
    };
  }

  read(): Promise<Value | null> {
    return this.client.ensureQueryData(this.query);
  }

  /** Stores a value without showing it to the screens. */
  store(value: Value | null): Promise<void> {
    const { vault, profileId, kind } = this;
    return (
      value === null
        ? vault.remove(profileId, kind.name)
        : vault.write(profileId, kind.name, {
            json: value,
            updatedAt: Date.now(),
          })
    ).catch(() => undefined);
  }

  async change(next: (before: Value | null) => Value | null): Promise<void> {
    await this.read();
    const value = next(
      this.client.getQueryData<Value | null>(this.query.queryKey) ?? null,
    );
    this.client.setQueryData(this.query.queryKey, value);
    void this.store(value);
  }
}

/** A refusal settles a request, unless the server turned it away before looking at its key. */
const settles = (error: unknown): boolean =>
  isFailure(error, 'refused') &&
  error.problem.status !== 429 &&
  error.problem.status !== 401;

/** Saves a request's key before sending it, and uses that key again for the same request until a reply comes. */
export async function sendOnce<Body, Reply>(
  draft: Draft<Unanswered<Body>>,
  body: Body,
  send: (idempotencyKey: string) => Promise<Reply>,
): Promise<Reply> {
  const earlier = await draft.read();
  const request =
    earlier && JSON.stringify(earlier.body) === JSON.stringify(body)
      ? earlier
      : { key: randomUUID(), body, sentAt: Date.now() };
  await draft.store(request);
  try {
    const reply = await send(request.key);
    await draft.change(() => null);
    return reply;
  } catch (error) {
    const unknown = !isFailure(error, 'refused');
    await draft.change(() =>
      unknown ? request : settles(error) ? null : earlier,
    );
    throw error;
  }
}
