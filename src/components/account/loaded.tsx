import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { isFailure } from '@/infrastructure/api/api-error';
import { ActionButton, Notice } from '@/ui';

import { NotLoaded } from '../shared/not-loaded';
import { useConnected } from '../shared/use-connected';

/** Shows a query's data, and says so when the data is missing or could not be brought up to date. */
export function Loaded<Data>({
  what,
  query: { data, error, isFetching, refetch },
  children,
}: {
  what: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}): ReactElement {
  const connected = useConnected();
  if (data === undefined)
    return (
      <NotLoaded
        what={what}
        state={{ error, refreshing: isFetching, refresh: refetch }}
      />
    );
  return (
    <>
      {error && connected && !isFailure(error, 'offline') && (
        <Notice
          tone="caution"
          text={`We couldn't update ${what}, so this may be out of date.`}
        >
          <ActionButton
            label="Try again"
            kind="secondary"
            busy={isFetching}
            onPress={() => void refetch()}
          />
        </Notice>
      )}
      {children(data)}
    </>
  );
}
