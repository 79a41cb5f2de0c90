import path from 'node:path';
import { test, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import { expect } from './fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 800;

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  return page.evaluate(async () => {
    const { axe } = globalThis as unknown as { axe: typeof Axe };
    const { violations } = await axe.run({
      runOnly: ['wcag2a', 'wcag2aa'],
      // These rules concern a web page or a hardware keyboard, not a phone app.
      rules: {
        'aria-hidden-focus': { enabled: false },
        'document-title': { enabled: false },
        'meta-viewport': { enabled: false },
        'scrollable-region-focusable': { enabled: false },
      },
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, any }) =>
          `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
  });
}

/** Writes screenshots/<variant>/<name>.png and checks the screen's labels, roles and contrast. */
export async function takeScreenshot(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.waitForFunction(() => {
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
  expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
}
