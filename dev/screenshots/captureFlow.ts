import path from 'node:path';
import type { Browser, Page } from '@playwright/test';

import { getText } from '../../test/e2e/support/phone';
import { auditPage } from './auditPage';
import type { Flow, Platform, Scene, StepContext } from './Scene';
import { joinSteps } from './steps';
import { applyVariant, getBaseVariant, type Variant } from './variants';
import { waitUntilSettled } from './waitUntilSettled';

const STEP_TIMEOUT_MS = 20_000;

export interface CaptureOptions {
  outputDirectory: string;
  scenePattern: RegExp;
  variants: Variant[];
  pixelRatio: number;
}

export function getScreenshotPath(
  outputDirectory: string,
  sceneName: string,
  variantName: string,
): string {
  return path.join(outputDirectory, 'scenes', sceneName, `${variantName}.png`);
}

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await getText(page, text).evaluate(element => {
    // The margin clears a header that floats above the content.
    element.style.scrollMarginTop = '120px';
    element.scrollIntoView({ block: 'start' });
  });
  await waitUntilSettled(page);
}

async function waitForPdfPages(page: Page): Promise<void> {
  await page.locator('.pdf-pages:empty').waitFor({ state: 'detached' });
}

async function captureScene(
  { page, platform }: StepContext,
  scene: Scene,
  { outputDirectory, variants }: CaptureOptions,
): Promise<string[]> {
  const problems: string[] = [];
  for (const variant of variants.filter(item => item.platform === platform)) {
    await applyVariant(page, variant);
    await waitUntilSettled(page);
    if (scene.scrollTo) {
      await scrollToText(page, scene.scrollTo);
    }
    await page.screenshot({
      path: getScreenshotPath(outputDirectory, scene.name, variant.name),
    });
    const findings = platform === 'web' ? [] : await auditPage(page);
    problems.push(
      ...findings.map(text => `${scene.name} (${variant.name}): ${text}`),
    );
  }
  await applyVariant(page, getBaseVariant(platform));
  await waitUntilSettled(page);
  return problems;
}

/** Performs `flow` up to its last selected scene, and returns the problems found. */
export async function captureFlow(
  browser: Browser,
  platform: Platform,
  flow: Flow,
  options: CaptureOptions,
): Promise<string[]> {
  const { scenePattern, outputDirectory, pixelRatio } = options;
  const lastIndex = flow.findLastIndex(({ name }) => scenePattern.test(name));
  const page = await browser.newPage({
    viewport: getBaseVariant(platform).viewport,
    deviceScaleFactor: pixelRatio,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  const context: StepContext = { page, platform, session: {} };
  const problems: string[] = [];
  const errors = new Set<string>();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', error => errors.add(error.message));
  page.on('console', message => {
    // The browser logs each refused request itself, without arguments.
    if (message.type() === 'error' && message.args().length > 0) {
      errors.add(message.text());
    }
  });

  for (const scene of flow.slice(0, lastIndex + 1)) {
    const label = `${scene.name} (${platform})`;
    try {
      await joinSteps(...scene.steps)(context);
      if (scenePattern.test(scene.name)) {
        await waitForPdfPages(page);
        problems.push(...(await captureScene(context, scene, options)));
      }
    } catch (error) {
      problems.push(
        `${label}: failed, and the rest of its flow was skipped: ${error}`,
      );
      await page.screenshot({
        path: path.join(
          outputDirectory,
          'failures',
          `${scene.name}-${platform}.png`,
        ),
      });
      break;
    }
    if (!scene.isErrorExpected) {
      problems.push(
        ...[...errors].map(text => `${label}: logged an error: ${text}`),
      );
    }
    errors.clear();
  }
  await page.close();
  return problems;
}
