import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { z } from 'zod';

import { savedKey } from './saved-resource';
import type { Vault } from './vault';

/** Something that only this device holds for a member, encrypted, so that it outlasts a restart. */
export interface DraftKind<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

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
