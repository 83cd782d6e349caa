const pending = [];

/** Runs `step` when the current test ends. Later steps run first. */
export function afterThisTest(step) {
  pending.push(step);
}

export async function cleanUp() {
  while (pending.length > 0) await pending.pop()();
}
