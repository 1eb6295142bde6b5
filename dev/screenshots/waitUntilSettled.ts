import type { Page } from '@playwright/test';

const IDLE_PERIOD_MS = 150;
const TIMEOUT_MS = 2000;

/** Waits until the DOM stops changing, or for TIMEOUT_MS, and then for its images. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      const deadline = Date.now() + timeoutMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      while (hasChanged && Date.now() < deadline) {
        hasChanged = false;
        await new Promise(resolve => requestAnimationFrame(resolve));
        await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
      }
      observer.disconnect();
      await Promise.allSettled(
        [...document.images]
          .filter(image => image.loading !== 'lazy')
          .map(image => image.decode()),
      );
    },
    { quietPeriodMs: IDLE_PERIOD_MS, timeoutMs: TIMEOUT_MS },
  );
}
