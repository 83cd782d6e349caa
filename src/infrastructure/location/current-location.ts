import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Point } from '@/domain/pharmacies/geography';

/** Indoors, a phone can wait for a fix without end. */
const PATIENCE_MS = 15_000;

export type Whereabouts = Point | 'denied' | 'unavailable';

/** Asks for permission if need be, then for one position. It is never stored. */
export async function currentLocation(): Promise<Whereabouts> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const position = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), PATIENCE_MS);
      }),
    ]);
    return position
      ? { lat: position.coords.latitude, lng: position.coords.longitude }
      : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
