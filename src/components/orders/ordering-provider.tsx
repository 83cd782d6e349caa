import type { ReactElement, ReactNode } from 'react';

export function OrderingProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <>{children}</>;
}
