/** Runs in the page: resolves once it has no spinner, has stopped changing and has no work waiting. */
async function pageAtRest() {
  const QUIET_MS = 200;
  const spinning = () =>
    [...document.querySelectorAll('[role=progressbar]')].some((spinner) =>
      spinner.checkVisibility({ visibilityProperty: true }),
    );
  let changed;
  const watcher = new MutationObserver(() => (changed = true));
  watcher.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  const giveUpAt = performance.now() + 30_000;
  do {
    if (performance.now() > giveUpAt)
      throw new Error('The screen kept loading or changing for 30 seconds.');
    changed = false;
    // This runs after all other work. requestIdleCallback may never run in a headless browser.
    await scheduler.postTask(() => undefined, {
      priority: 'background',
      delay: QUIET_MS,
    });
  } while (changed || spinning());
  watcher.disconnect();
}

/** Waits until the screen is fully drawn, however slow the machine. Call it before measuring anything. */
export const untilAtRest = (page) => page.evaluate(pageAtRest);
