import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import sharp from 'sharp';

import { captureFlow, getScreenshotPath } from './captureFlow';
import { goBack, launchSample, openThing, signIn, tapTab } from './phoneSteps';
import type { Flow, Platform } from './Scene';
import { createAccount, tapControl } from './steps';
import { getBaseVariant } from './variants';
import { launchWeb } from './webSteps';

const OVERVIEW_PATH = path.join(__dirname, '../../docs/images/overview.jpg');
const VIEWPORT = { width: 1848, height: 900 };

const PHONE_FLOW: Flow = [
  { name: 'things', steps: [launchSample, createAccount(), signIn] },
  {
    name: 'detail',
    steps: [openThing('Film camera')],
  },
  { name: 'maintenance', steps: [goBack, tapTab('Maintenance')] },
];

const WEB_FLOW: Flow = [
  {
    name: 'web',
    steps: [
      launchWeb({ email: 'sam@example.com', hasHousehold: true }),
      tapControl('Cards', 'radio'),
    ],
  },
];

/** Returns the flow's screenshots as data URLs. */
async function captureImages(
  browser: Browser,
  platform: Platform,
  flow: Flow,
  outputDirectory: string,
): Promise<string[]> {
  const variant = getBaseVariant(platform);
  const problems = await captureFlow(browser, platform, flow, {
    outputDirectory,
    scenePattern: /./,
    variants: [variant],
    pixelRatio: 2,
  });
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return Promise.all(
    flow.map(async ({ name }) => {
      const filePath = getScreenshotPath(outputDirectory, name, variant.name);
      return `data:image/png;base64,${await readFile(filePath, 'base64')}`;
    }),
  );
}

/** Writes the README's picture, laid out by overview.html. */
export async function writeOverview(
  browser: Browser,
  outputDirectory: string,
): Promise<void> {
  const directory = path.join(outputDirectory, 'overview');
  const imageUrls = await Promise.all([
    captureImages(browser, 'web', WEB_FLOW, directory),
    captureImages(browser, 'ios', PHONE_FLOW, directory),
  ]);
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
  });
  await page.setContent(
    await readFile(path.join(__dirname, 'overview.html'), 'utf8'),
  );
  await page.evaluate(
    urls =>
      Promise.all(
        [...document.images].map((image, index) => {
          image.src = urls[index] ?? '';
          return image.decode();
        }),
      ),
    imageUrls.flat(),
  );
  await mkdir(path.dirname(OVERVIEW_PATH), { recursive: true });
  await sharp(await page.screenshot())
    .resize(2400)
    .jpeg({ quality: 84, mozjpeg: true, chromaSubsampling: '4:4:4' })
    .toFile(OVERVIEW_PATH);
  console.log(`Wrote ${OVERVIEW_PATH}.`);
}
