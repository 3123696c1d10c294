import { test, type Page } from '@playwright/test';
import path from 'node:path';
import type { Phone } from '../../e2e/support/Phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../.output/screenshots');

/** Resolves when the DOM has not changed for 250 ms, or after 2 s of continuous animation. */
function waitForTransitions(page: Page): Promise<void> {
  return page.evaluate(
    () =>
      new Promise<void>(resolve => {
        let idleTimer = setTimeout(resolve, 250);
        setTimeout(resolve, 2_000);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, 250);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
      }),
  );
}

/** Approximates the phone's text size setting. Text inside the canvas and decorative text keep their size. */
function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      if (
        !element.parentElement?.closest(
          '[data-testid="canvas"], [data-testid="canvas"] ~ *, [aria-hidden="true"]',
        )
      ) {
        element.style.zoom = String(scale);
      }
    }
  }, fontScale);
}

/** Writes dev/.output/screenshots/<variant>/<name>.png. */
export async function captureScreenshot({ page }: Phone, name: string): Promise<void> {
  const { project } = test.info();
  await waitForTransitions(page);
  await setFontScale(page, project.metadata.fontScale ?? 1);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
}
