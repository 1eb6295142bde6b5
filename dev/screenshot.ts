/** Builds the preview, performs the given steps and saves screenshots. See docs/development.md. */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';

import { findChromium } from './findChromium';
import { getSampleThingId } from './sample/addHousehold';

const CONFIG_FILE = path.join(__dirname, 'preview/vite.config.mts');
const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const STEP_TIMEOUT_MS = 10_000;
const SETTLE_DELAY_MS = 500;

async function performStep(
  page: Page,
  step: string,
  variantName: string,
): Promise<void> {
  const [, action, argument = ''] = /^(\w+):(.*)$/s.exec(step) ?? [];
  const [target = '', value = ''] = argument.split(/[=](.*)/s);
  const scene = page
    .locator(':is([aria-label], [dir=auto]):not([inert] *)')
    .filter({ visible: true });
  switch (action) {
    case 'tap':
      return scene
        .and(
          page.locator(`[aria-label^="${argument}"], :text-is("${argument}")`),
        )
        .last()
        .click();
    case 'fill':
      return scene
        .and(page.locator(`:is(input, textarea)[aria-label="${target}"]`))
        .fill(value);
    case 'open': {
      const params = value.replace(/@([^"]+)/g, (_, name) =>
        getSampleThingId(name),
      );
      return page.evaluate(
        `preview.navigation.navigate("${target}", ${params || 'undefined'})`,
      );
    }
    case 'run':
      return page.evaluate(argument);
    case 'scroll':
      await page.mouse.move(160, 500);
      return page.mouse.wheel(0, Number(argument));
    case 'shot': {
      const filePath = path.join(
        OUTPUT_DIRECTORY,
        `${argument}${variantName}.png`,
      );
      await page.screenshot({ path: filePath });
      return console.log(filePath);
    }
    default:
      throw new Error(
        `Step "${step}" must start with tap:, fill:, open:, run:, scroll: or shot:`,
      );
  }
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals: steps } = parseArgs({
    allowPositionals: true,
    options: {
      query: {
        type: 'string',
        short: 'q',
        multiple: true,
        default: ['sample=1'],
      },
    },
  });
  const vite = await import('vite');
  await vite.build({
    configFile: CONFIG_FILE,
    logLevel: 'error',
    build: { minify: false },
  });
  const server = await vite.preview({
    configFile: CONFIG_FILE,
    preview: { port: 0 },
  });
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const [index, query] of values.query.entries()) {
      const width = Number(new URLSearchParams(query).get('width') ?? 390);
      const page = await browser.newPage({
        viewport: { width, height: width === 320 ? 640 : 844 },
        deviceScaleFactor: 1.5,
        reducedMotion: 'reduce',
      });
      page.setDefaultTimeout(STEP_TIMEOUT_MS);
      page.on('pageerror', error => console.error(error));
      page.on(
        'console',
        message => message.type() === 'error' && console.error(message.text()),
      );
      await page.goto(`${server.resolvedUrls?.local[0]}?${query}`);
      await page.waitForFunction(
        '(window.preview ?? window[0]?.preview)?.navigation.isReady()',
        null,
        { timeout: 30_000 },
      );
      for (const step of steps) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await performStep(
          page,
          step,
          values.query.length > 1 ? `-${index + 1}` : '',
        );
      }
      await page.close();
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

void takeScreenshots();
