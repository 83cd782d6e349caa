import { mkdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { chromium } from 'playwright-core';

import { chromiumPath } from '../../scripts/programs';
import { afterThisTest } from '../clean-up';
import { remoteBackend } from '../remote-backend';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Runs in the page: text that runs off the side of the screen, or that an ancestor cuts short. */
function findClippedText() {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, textContent } = walker.currentNode;
    if (
      !textContent.trim() ||
      element.closest('[aria-hidden="true"], noscript') ||
      !element.checkVisibility({ visibilityProperty: true })
    )
      continue;
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const text = range.getBoundingClientRect();
    let cut = text.left < -1 || text.right > window.innerWidth + 1;
    for (let box = element; box && !cut; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const edges = box.getBoundingClientRect();
      if (overflowX === 'hidden' && text.right > edges.right + 1) cut = true;
      if (/auto|scroll/.test(overflowY)) break;
      if (overflowY === 'hidden' && text.bottom > edges.bottom + 4) cut = true;
    }
    if (cut) clipped.push(textContent);
  }
  return clipped;
}

function member(page, context) {
  const app = {
    page,
    context,
    press: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().click(),
    type: (label, text) =>
      page
        .getByLabel(label, { exact: true })
        .filter({ visible: true })
        .last()
        .fill(text),
    see: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    notSee: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .first()
        .waitFor({ state: 'detached' }),
    openTab: (name) => app.press(name, 'tab'),

    async signIn(username, password = 'demo1234') {
      await app.press('Sign in');
      await app.type('Username', username);
      await app.type('Password', password);
      await app.press('Sign in');
      await page.getByRole('tab', { name: 'Home' }).waitFor();
    },

    /** Cuts the connection once the app's own files are kept for a reload. */
    async goOffline() {
      await page.evaluate(() =>
        navigator.serviceWorker.ready.then(() => undefined),
      );
      await context.setOffline(true);
    },

    /** Saves a picture under screenshots/ when SCREENSHOTS is set. */
    async snap(name) {
      if (!process.env.SCREENSHOTS) return;
      mkdirSync('screenshots', { recursive: true });
      await page.waitForTimeout(500);
      await page.screenshot({ path: `screenshots/${name}.png` });
    },

    /** The screen has no serious or critical axe finding, and cuts no text off at 200% on a 320 px screen. */
    async checkScreen(name) {
      await app.snap(name);
      await page.evaluate(AXE);
      const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ['violations'] }),
      );
      const serious = violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact),
      );
      expect(
        serious.map(
          ({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 300)}`,
        ),
      ).toEqual([]);

      const size = page.viewportSize();
      const scaleText = (fontSize) =>
        page.evaluate(
          (value) => void (document.documentElement.style.fontSize = value),
          fontSize,
        );
      await page.setViewportSize({ width: 320, height: 640 });
      await scaleText('200%');
      await page.waitForTimeout(400);
      await app.snap(`${name}-large-text`);
      expect({ name, clipped: await page.evaluate(findClippedText) }).toEqual({
        name,
        clipped: [],
      });
      await scaleText('');
      await page.setViewportSize(size);
      await page.waitForTimeout(200);
    },
  };
  return app;
}

/** The real server with the web build, and `open(path, contextOptions)` for a member's own phone-sized browser. */
export function website(options = {}) {
  const backend = remoteBackend({ webRoot: resolve('dist/web'), ...options });
  let browser;
  beforeAll(async () => {
    browser = await chromium.launch({
      executablePath: chromiumPath(),
      args: ['--disable-quic'],
    });
  });
  afterAll(() => browser?.close());

  async function open(path = '/', contextOptions = {}) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      baseURL: backend.url,
      ...contextOptions,
    });
    context.setDefaultTimeout(30_000);
    const page = await context.newPage();
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    afterThisTest(async () => {
      await context.close();
      expect(crashes).toEqual([]);
    });
    await page.goto(path);
    return { ...member(page, context), crashes };
  }
  return { backend, open };
}
