import type { Order, OrderStatus } from './contracts';

/** The way of an order that is never held or cancelled. */
export const ORDER_STEPS: readonly OrderStatus[] = [
  'received',
  'in_review',
  'filling',
  'shipped',
  'delivered',
];

export const UNSHIPPED_STATUSES: readonly OrderStatus[] = [
  'received',
  'in_review',
  'filling',
  'on_hold',
];

const IN_PROGRESS_STATUSES: readonly OrderStatus[] = [
  ...UNSHIPPED_STATUSES,
  'shipped',
];

export const isInProgress = (status: OrderStatus): boolean =>
  IN_PROGRESS_STATUSES.includes(status);

export const memberMayCancel = (status: OrderStatus): boolean =>
  status === 'received' || status === 'in_review';

/** Where the back office may move an order. It may skip ahead as far as shipping, and a hold resumes where it was. */
export function nextStatuses({
  status,
  hold,
}: Pick<Order, 'status' | 'hold'>): OrderStatus[] {
  if (hold) return [hold.resumesAt, 'cancelled'];
  if (status === 'shipped') return ['delivered'];
  if (!UNSHIPPED_STATUSES.includes(status)) return [];
  return [
    ...ORDER_STEPS.slice(ORDER_STEPS.indexOf(status) + 1, -1),
    'on_hold',
    'cancelled',
  ];
}
