import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type Page, test } from '@playwright/test';

import type { Manifest } from '@data/backup/manifest';

import { getText, pickFiles, tapControl, tapTab } from './phone';

/** Saves the download that `trigger` starts, and returns its path. */
export async function saveDownload(
  page: Page,
  fileName: string,
  trigger: () => Promise<void>,
) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    trigger(),
  ]);
  const filePath = test.info().outputPath(fileName);
  await download.saveAs(filePath);
  return filePath;
}

export async function exportFromPhone(page: Page, fileName: string) {
  await tapTab(page, 'Settings');
  await tapControl(page, /^Export, Last export/);
  return saveDownload(page, fileName, () => tapControl(page, 'Export backup'));
}

export async function restoreOnPhone(page: Page, zipPath: string) {
  await tapTab(page, 'Settings');
  await tapControl(page, 'Restore a backup');
  await pickFiles(page, 'Choose a backup', zipPath);
  await tapControl(page, 'Restore');
  await getText(page, 'Backup restored').waitFor({ timeout: 60_000 });
  await tapControl(page, 'Done');
}

/** Unpacks a backup with the system's `unzip`, and returns its records and files. */
export function unzipBackup(zipPath: string) {
  const directory = zipPath.replace(/\.zip$/, '');
  execFileSync('unzip', ['-q', zipPath, '-d', directory]);
  const readFile = (name: string) => readFileSync(path.join(directory, name));
  const { things, entries, attachments, tagLinks }: Manifest = JSON.parse(
    String(readFile('holdall.json')),
  );
  const files = readdirSync(directory)
    .filter(name => name !== 'holdall.json')
    .sort()
    .map(name => ({
      name,
      bytes: readFile(name).length,
      sha256: createHash('sha256').update(readFile(name)).digest('hex'),
    }));
  return { things, entries, attachments, tagLinks, files };
}
