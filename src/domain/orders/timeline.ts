import type { Order, OrderStatus } from './contracts';
import { ORDER_STEPS } from './progress';

/** The steps that an order has yet to take. */
export function stepsAhead({
  status,
  hold,
}: Pick<Order, 'status' | 'hold'>): OrderStatus[] {
  const reached = ORDER_STEPS.indexOf(hold?.resumesAt ?? status);
  return reached < 0 ? [] : ORDER_STEPS.slice(reached + 1);
}

export const hasShipped = (status: OrderStatus): boolean =>
  status === 'shipped' || status === 'delivered';
