import type { Page } from '@playwright/test';

import type { Account } from '@data/api/types';

export type Platform = 'ios' | 'android' | 'web';

export interface StepContext {
  page: Page;
  platform: Platform;
  /** Set by the `createAccount` step, and shared by the flow's devices. */
  session: { account?: Account; token?: string };
}

export type Step = (context: StepContext) => Promise<unknown>;

/** One state of a screen. */
export interface Scene {
  name: string;
  /** Lead from the flow's previous scene to this one. */
  steps: Step[];
  /** The text to scroll to the top, after each change of variant. */
  scrollTo?: string | RegExp;
  /** Whether the steps provoke a logged error, which the report then omits. */
  isErrorExpected?: boolean;
}

/** Scenes that follow each other on one new device. */
export type Flow = Scene[];
