import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

import type { Routes } from '@app/navigation/routes';

import { API_URL, PREVIEW_URL } from '../../test/e2e/support/addresses';
import {
  getControl,
  getText,
  setAirplaneMode,
} from '../../test/e2e/support/phone';
import type { FakeTag } from '../fakes/FakeNfc';
import { formatOptions, type PreviewOptions } from '../preview/options';
import { getSampleThingId } from '../sample/addHousehold';
import type { Step } from './Scene';
import {
  enterCode,
  fillInput,
  joinSteps,
  pickFile,
  requestCode,
  tapControl,
  waitForText,
} from './steps';

/** Loads the preview. A second load keeps the device's data, and resets its fakes. */
export function loadPreview(options: Partial<PreviewOptions> = {}): Step {
  return ({ page, platform }) =>
    page.goto(
      PREVIEW_URL +
        formatOptions({
          platform: platform === 'android' ? 'android' : 'ios',
          api: API_URL,
          ...options,
        }),
    );
}

export function launchPhone(options: Partial<PreviewOptions> = {}): Step {
  return joinSteps(loadPreview({ onboarded: true, ...options }), ({ page }) =>
    page.waitForFunction(() => window.preview?.navigation.isReady(), null, {
      timeout: 60_000,
    }),
  );
}

export const launchSample = launchPhone({ sample: true });

/** Runs `script` in the page, where the fakes are on `window.preview`. */
export function evaluateScript(script: () => unknown): Step {
  return ({ page }) => page.evaluate(script);
}

export function openRoute<Name extends keyof Routes>(
  name: Name,
  params?: Routes[Name],
): Step {
  return ({ page }) =>
    page.evaluate(
      payload =>
        window.preview.navigation.dispatch({ type: 'NAVIGATE', payload }),
      { name: name as string, params: params as object | undefined },
    );
}

export const goBack = evaluateScript(() => window.preview.navigation.goBack());

export function tapTab(title: string): Step {
  return tapControl(new RegExp(`^${title}`), 'tab');
}

export function switchAirplaneMode(isOn: boolean): Step {
  return ({ page }) => setAirplaneMode(page, isOn);
}

export const waitForTagSession: Step = ({ page }) =>
  page.waitForFunction(() => window.preview.nfc.isWaiting);

export function presentTag(tag: FakeTag): Step {
  return joinSteps(waitForTagSession, ({ page }) =>
    page.evaluate(fakeTag => window.preview.nfc.presentTag(fakeTag), tag),
  );
}

export const saveForm = joinSteps(tapControl('Save'), ({ page }) =>
  getControl(page, 'Save').waitFor({ state: 'hidden' }),
);

export function listBookNames(count: number): string {
  return Array.from({ length: count }, (_, index) => `Book ${index + 1}`).join(
    '\n',
  );
}

export function addBooks(count: number): Step {
  return joinSteps(
    openRoute('AddFromList', { parentId: null }),
    fillInput('Names, one a line', listBookNames(count)),
    tapControl('Add'),
    ({ page }) => getControl(page, /^Book/).waitFor(),
  );
}

/** Picks a photo with enough noise to exceed 1 MB after resizing. */
export function pickLargePhoto(picturePath: string): Step {
  return async context => {
    const raw = { width: 2048, height: 2048, channels: 3 } as const;
    const noise = randomBytes(raw.width * raw.height * raw.channels);
    const buffer = await sharp(picturePath)
      .resize(raw.width)
      .composite([{ input: noise, raw, blend: 'soft-light' }])
      .jpeg({ quality: 95 })
      .toBuffer();
    await pickFile('Library', {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })(context);
    await getControl(context.page, 'Remove photo 1').waitFor();
  };
}

/** Signs in from Home to the flow's account, and waits for the first sync. */
export const signIn = joinSteps(
  openRoute('SignIn'),
  requestCode,
  enterCode,
  ({ page }) => getText(page, 'Check your email').waitFor({ state: 'hidden' }),
  waitForText('Synced'),
);

/** Performs `steps` on another phone that is signed in to the flow's account. */
export function runOnSecondPhone(...steps: Step[]): Step {
  return async context => {
    const browser = context.page.context().browser();
    if (!browser) {
      throw new Error('context.page has no browser.');
    }
    const page = await browser.newPage({
      viewport: context.page.viewportSize(),
    });
    try {
      await joinSteps(
        launchPhone(),
        signIn,
        ...steps,
      )({ ...context, platform: 'ios', page });
    } finally {
      await page.close();
    }
  };
}

export function openThing(sampleName: string): Step {
  return openRoute('ThingDetail', { thingId: getSampleThingId(sampleName) });
}

/** Edits a sample Thing from Home, and returns there. */
export function editNotes(sampleName: string, notes: string): Step {
  return joinSteps(
    openThing(sampleName),
    tapControl('Edit'),
    fillInput('Notes', notes),
    saveForm,
    goBack,
  );
}
