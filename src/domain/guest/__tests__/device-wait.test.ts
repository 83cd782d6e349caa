import { array, assert, integer, property } from 'fast-check';

import { HOUR_MS } from '../../shared/calendar';
import { secondsToWait } from '../device-wait';

test('a device waits exactly until fewer than five failures fall in the last hour', () => {
  const now = 10 * HOUR_MS;
  assert(
    property(
      array(integer({ min: now - 2 * HOUR_MS, max: now }), {
        maxLength: 20,
        size: 'max',
      }),
      (failures) => {
        const blockedAt = (at) =>
          failures.filter((failed) => at - failed < HOUR_MS).length >= 5;
        const wait = secondsToWait(failures, now);
        expect(blockedAt(now + wait * 1000)).toBe(false);
        if (wait > 0) expect(blockedAt(now + (wait - 1) * 1000)).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

test('failures from a clock that was since set back lock no one out', () => {
  expect(secondsToWait(Array(5).fill(9 * HOUR_MS), HOUR_MS)).toBe(0);
});
