import type { Nearby } from '@/domain/pharmacies/contracts';

export type MapProps = Pick<Nearby, 'center' | 'pharmacies'>;

export const MAP_HEIGHT = 220;

/** How many of the nearest pharmacies the map opens on. */
export const FRAMED = 10;

/** From the middle of the map to its nearest edge. */
export const framedMiles = (pharmacies: Nearby['pharmacies']): number =>
  1.25 * Math.max(0.1, pharmacies.slice(0, FRAMED).at(-1)?.distanceMiles ?? 0);
