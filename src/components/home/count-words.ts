import { countOf } from '@/domain/shared/wording';

export const refillsDueWords = (count: number): string =>
  `${countOf(count, 'refill')} due`;

export const ordersInProgressWords = (count: number): string =>
  `${countOf(count, 'order')} in progress`;
