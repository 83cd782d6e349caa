import { GUEST_LIMITS } from './attempts';

/** The failures that still count. One in the future comes from a clock that has since been set back. */
export const recentFailures = (
  failedAt: readonly number[],
  now: number,
): number[] =>
  failedAt
    .filter((at) => at <= now && now - at < GUEST_LIMITS.windowMs)
    .sort((a, b) => a - b);

/** How long a device must wait before its next guest attempt. Zero when it may try now. */
export function secondsToWait(
  failedAt: readonly number[],
  now: number,
): number {
  const blocking = recentFailures(failedAt, now).at(-GUEST_LIMITS.perDevice);
  return blocking === undefined
    ? 0
    : Math.ceil((blocking + GUEST_LIMITS.windowMs - now) / 1000);
}
