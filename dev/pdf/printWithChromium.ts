import { chromium } from '@playwright/test';

import { findChromium } from '../findChromium';

/** Prints as Android's web view does. The page runs no script and has no network. */
export async function printWithChromium(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
