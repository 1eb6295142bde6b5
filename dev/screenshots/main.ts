/** `npm run screenshots`. docs/development.md describes the options. */
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from '@playwright/test';
import { Semaphore } from 'async-mutex';

import { findChromium } from '../findChromium';
import { captureFlow, type CaptureOptions } from './captureFlow';
import type { Flow, Platform } from './Scene';
import { PHONE_FLOWS, WEB_FLOWS } from './scenes/flows';
import { buildApp, startServers } from './startServers';
import { VARIANTS } from './variants';
import { writeContactSheet } from './writeContactSheet';
import { writeOverview } from './writeOverview';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const CONCURRENT_FLOW_COUNT = 3;

interface Job {
  flow: Flow;
  platforms: Platform[];
}

/** Lists the flows that have a selected scene, each with its selected platforms. */
function listJobs({ scenePattern, variants }: CaptureOptions): Job[] {
  const platforms = [...new Set(variants.map(variant => variant.platform))];
  const phonePlatforms = platforms.filter(platform => platform !== 'web');
  const webPlatforms = platforms.filter(platform => platform === 'web');
  return [
    ...PHONE_FLOWS.map(flow => ({ flow, platforms: phonePlatforms })),
    ...WEB_FLOWS.map(flow => ({ flow, platforms: webPlatforms })),
  ].filter(
    job =>
      job.platforms.length > 0 &&
      job.flow.some(({ name }) => scenePattern.test(name)),
  );
}

async function runJob(
  browser: Browser,
  { flow, platforms }: Job,
  options: CaptureOptions,
): Promise<string[]> {
  const problems: string[] = [];
  for (const platform of platforms) {
    problems.push(...(await captureFlow(browser, platform, flow, options)));
  }
  const names = flow
    .map(({ name }) => name)
    .filter(name => options.scenePattern.test(name));
  for (const name of names) {
    await writeContactSheet(OUTPUT_DIRECTORY, name);
  }
  console.log([names.join(', '), ...problems].join('\n  '));
  return problems;
}

async function writeScreenshots(
  browser: Browser,
  jobs: Job[],
  options: CaptureOptions,
): Promise<void> {
  await rm(path.join(OUTPUT_DIRECTORY, 'failures'), {
    recursive: true,
    force: true,
  });
  const semaphore = new Semaphore(CONCURRENT_FLOW_COUNT);
  const problemsByJob = await Promise.all(
    jobs.map(job =>
      semaphore.runExclusive(() => runJob(browser, job, options)),
    ),
  );
  const problems = problemsByJob.flat();
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'report.txt'),
    problems.join('\n'),
  );
  console.log(`Wrote ${OUTPUT_DIRECTORY}. Problems: ${problems.length}.`);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string', default: '' },
      variant: { type: 'string', default: '' },
      overview: { type: 'boolean', default: false },
    },
  });
  const options: CaptureOptions = {
    outputDirectory: OUTPUT_DIRECTORY,
    scenePattern: new RegExp(values.scene),
    variants: VARIANTS.filter(({ name }) =>
      new RegExp(values.variant).test(name),
    ),
    pixelRatio: 1,
  };
  const jobs = listJobs(options);
  if (jobs.length === 0) {
    throw new Error(
      `No screenshot matches --scene "${values.scene}" and --variant "${values.variant}".`,
    );
  }
  const appNames = jobs.map(({ platforms }) =>
    platforms.includes('web') ? 'web' : 'preview',
  );
  for (const appName of new Set(appNames)) {
    await buildApp(appName);
  }

  const browser = await chromium.launch({ executablePath: findChromium() });
  const stopServers = await startServers();
  try {
    await (values.overview
      ? writeOverview(browser, OUTPUT_DIRECTORY)
      : writeScreenshots(browser, jobs, options));
  } finally {
    await Promise.all([browser.close(), stopServers()]);
  }
}

void main();
