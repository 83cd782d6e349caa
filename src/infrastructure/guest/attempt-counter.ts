import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { FAILED_ATTEMPT_CODES } from '@/domain/guest/attempts';
import { recentFailures, secondsToWait } from '@/domain/guest/device-wait';
import { formatWait } from '@/domain/shared/wording';

import { ApiError, problemCodeOf } from '../api/api-error';

const KEY = 'mailrx.guest-failures';

/** The server keeps its own count, so one that cannot be read is taken as none. */
const readFailures = (): Promise<number[]> =>
  AsyncStorage.getItem(KEY)
    .then((stored) => z.array(z.number()).parse(JSON.parse(stored ?? '[]')))
    .catch(() => []);

/** Sends a guest request unless this device has used up its tries, and counts it if it matches no one. */
export async function asGuestAttempt<Reply>(
  request: () => Promise<Reply>,
): Promise<Reply> {
  const failures = await readFailures();
  const wait = secondsToWait(failures, Date.now());
  if (wait > 0)
    throw new ApiError('refused', {
      status: 429,
      code: 'too_many_attempts',
      detail: `Too many attempts. Try again in ${formatWait(wait)}.`,
    });
  try {
    return await request();
  } catch (error) {
    if (FAILED_ATTEMPT_CODES.includes(problemCodeOf(error) ?? '')) {
      const now = Date.now();
      await AsyncStorage.setItem(
        KEY,
        JSON.stringify([...recentFailures(failures, now), now]),
      ).catch(() => undefined);
    }
    throw error;
  }
}
