import { setTimeout as pause } from 'node:timers/promises';

/** Waits for what another process does. It gives up, since a test's timeout would leave it running. */
export async function until(holds) {
  for (let asked = 0; !(await holds()); asked++) {
    if (asked > 3000) throw new Error(`Gave up waiting for ${holds}`);
    await pause(20);
  }
}
