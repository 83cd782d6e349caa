import type { GrantScope } from '@/domain/family/contracts';

export const SCOPE_WORDS: Record<
  GrantScope,
  { label: string; detail: string }
> = {
  view: {
    label: 'View only',
    detail: 'See prescriptions, orders, history and the ID card',
  },
  manage: {
    label: 'View and manage',
    detail: 'See records and order, with the saved addresses and cards',
  },
};
