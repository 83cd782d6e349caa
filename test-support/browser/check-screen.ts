import { readFileSync } from 'node:fs';

import { untilAtRest } from './at-rest';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

export async function seriousAxeFindings(page) {
  await page.evaluate(AXE);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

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
      if (
        overflowY === 'hidden' &&
        (box.scrollTop > 0 || text.bottom > edges.bottom + 4)
      )
        cut = true;
    }
    if (cut) clipped.push(textContent);
  }
  return clipped;
}

/** Text that is cut off at 200% on a 320 px screen. `meanwhile` runs at that size. */
export async function clippedAtLargeText(page, meanwhile) {
  const size = page.viewportSize();
  const scaleText = (fontSize) =>
    page.evaluate(
      (value) => void (document.documentElement.style.fontSize = value),
      fontSize,
    );
  await page.setViewportSize({ width: 320, height: 640 });
  await scaleText('200%');
  await untilAtRest(page);
  await meanwhile();
  const clipped = await page.evaluate(findClippedText);
  await scaleText('');
  await page.setViewportSize(size);
  await untilAtRest(page);
  return clipped;
}

/** Runs in the page: lists what a finger can press, and then ticks off each as it takes the focus. */
function watchFocus() {
  const top =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true });
  const nameOf = (element) =>
    element.ariaLabel ?? element.textContent.slice(0, 60);
  const pressable = (element) =>
    element.matches('input, a[href]') ||
    (getComputedStyle(element).cursor === 'pointer' &&
      getComputedStyle(element.parentElement).cursor !== 'pointer');
  const waiting = new Set(
    [...top.querySelectorAll('*')].filter(
      (element) =>
        shown(element) &&
        pressable(element) &&
        !element.closest('[aria-hidden=true], [aria-disabled=true]'),
    ),
  );
  const faults = [];
  window.noteFocus = () => {
    const element = document.activeElement;
    waiting.delete(element);
    if (
      element.matches(
        '[role=button], [role=radio], [role=checkbox], [role=tab], input, a',
      )
    ) {
      const outlined = element.matches('input')
        ? getComputedStyle(element.parentElement).boxShadow !== 'none'
        : getComputedStyle(element).outlineStyle !== 'none';
      if (!outlined) faults.push(`no focus mark: ${nameOf(element)}`);
      if (!top.contains(element) || element.closest('[aria-hidden=true]'))
        faults.push(`hidden, but takes the focus: ${nameOf(element)}`);
    }
    const left = [...waiting].filter(
      (other) => other.isConnected && shown(other),
    );
    return {
      left: left.length,
      faults: [
        ...faults,
        ...left.map((other) => `out of reach: ${nameOf(other)}`),
      ],
    };
  };
  return waiting.size;
}

/** Presses Tab until it has reached everything that a finger can press. Returns what it missed or could not show. */
export async function keyboardFaults(page) {
  const mostPresses = 2 * (await page.evaluate(watchFocus)) + 20;
  for (let presses = 1; ; presses++) {
    await page.keyboard.press('Tab');
    const { left, faults } = await page.evaluate(() => window.noteFocus());
    if (left === 0 || presses === mostPresses) return faults;
  }
}
