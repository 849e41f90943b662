import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const COMPACT_VIEWPORT = { width: 320, height: 568 };
const MAX_IMAGE_HEIGHT = 1700;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Chromium logs every failed call, and many scenarios cause one on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

type Target = string | RegExp;

/** Runs in the browser. The height of the content that needs scrolling, in the top layer. */
function measureScrollDistance(): number {
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const distances = [...layer.querySelectorAll('html, div')]
    .filter((element) => element.matches('html') || getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...distances);
}

/** Runs in the browser. The texts that leave the viewport or their own box without an ellipsis. */
function listOverflowingTexts(): (string | null)[] {
  return [...document.querySelectorAll('body *')]
    .filter((element) => [...element.childNodes].some((node) => node.nodeValue?.trim()))
    .filter((element) => element.clientWidth > 1 && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
      const exceedsBox = element.scrollWidth > element.clientWidth + 1 && !hasEllipsis;
      return exceedsBox || left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.textContent);
}

async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function listConsoleProblems(page: Page): Promise<string[]> {
  return (await page.consoleMessages())
    .filter((message) => ['warning', 'error'].includes(message.type()))
    .map((message) => message.text())
    .filter((text) => !NETWORK_LOG_PATTERN.test(text));
}

/**
 * Waits for `marker`, a text or locator that identifies the state, then writes
 * `<area>/<name>.<width>.<scheme>.png` for both widths and color schemes. A page that scrolls gets
 * a taller image. An axe violation, a console warning or horizontal overflow fails the test.
 */
export async function captureState(page: Page, name: string, marker: Target | Locator) {
  const isText = typeof marker === 'string' || marker instanceof RegExp;
  await (isText ? page.getByText(marker) : marker).filter({ visible: true }).first().waitFor();
  const area = path.basename(test.info().file, '.spec.ts');

  for (const { width, height } of [COMPACT_VIEWPORT, REGULAR_VIEWPORT]) {
    await page.setViewportSize({ width, height });
    await waitForPaint(page);
    const fullHeight = height + (await page.evaluate(measureScrollDistance));
    await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_IMAGE_HEIGHT) });

    for (const colorScheme of ['dark', 'light'] as const) {
      const fileName = `${name}.${width}.${colorScheme}.png`;
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, area, fileName) });
      if (width === REGULAR_VIEWPORT.width) {
        expect.soft(await listViolations(page), `axe in ${fileName}`).toEqual([]);
      }
    }
    const overflowingTexts = await page.evaluate(listOverflowingTexts);
    expect.soft(overflowingTexts, `overflow in ${name} at ${width}`).toEqual([]);
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
  expect.soft(await listConsoleProblems(page), `console in ${name}`).toEqual([]);
}

/** Presses the last button that matches `name`, which is the one in the top layer. */
export async function pressButton(page: Page, name: Target) {
  await page.getByRole('button', { name }).last().click();
}

/** Presses `buttonNames` in order, captures the sheet or dialog that is then open, and dismisses it. */
export async function captureOverlay(page: Page, name: string, ...buttonNames: Target[]) {
  for (const buttonName of buttonNames) await pressButton(page, buttonName);
  await captureState(page, name, page.getByRole('dialog'));
  await page.keyboard.press('Escape');
}
