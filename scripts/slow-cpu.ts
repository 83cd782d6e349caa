import type { Page } from 'playwright-core';

/** Runs a page `rate` times slower, as on a cheap phone. */
export async function slowCpu(page: Page, rate: number): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate });
}
