import { expect, type Page, test } from '@playwright/test';

import type { FakeTag } from '@dev/fakes/FakeNfc';

import {
  fillField,
  getControl,
  getText,
  launchPhone,
  tapControl,
} from './support/phone';

const BLANK_TAG: FakeTag = { uid: '04B00000000001', uris: [] };

/** Holds a tag to the phone once the app waits. Returns a handle to the tag's content. */
async function presentTag(page: Page, tag: FakeTag) {
  await page.waitForFunction(() => window.preview.nfc.isWaiting);
  return page.evaluateHandle(presentedTag => {
    window.preview.nfc.presentTag(presentedTag);
    return presentedTag;
  }, tag);
}

test('acceptance 7: a linked tag opens its Thing when the app is closed', async ({
  page,
}) => {
  await launchPhone(page);
  await tapControl(page, 'Add a Thing');
  await fillField(page, 'Name', 'Cordless drill');
  await tapControl(page, 'Save');
  await tapControl(page, 'Link tag');
  const tag = await presentTag(page, BLANK_TAG);
  await expect(getControl(page, 'Tag linked · Unlink')).toBeVisible();
  const { uris } = await tag.jsonValue();

  await launchPhone(page, { link: uris[0] });

  await expect(getControl(page, 'Cordless drill', 'heading')).toBeVisible();
  await expect(getControl(page, 'Things', 'tab')).toBeVisible();
});

test('acceptance 8: scanning an unlinked tag offers to link it', async ({
  page,
}) => {
  await launchPhone(page);
  await tapControl(page, 'Scan');

  await presentTag(page, BLANK_TAG);

  await expect(
    getText(page, "This tag isn't linked. Link it to a Thing?"),
  ).toBeVisible();
});
