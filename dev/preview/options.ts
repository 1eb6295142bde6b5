import { z } from 'zod';

const flag = z.stringbool().catch(false);

/** The preview's URL parameters. docs/development.md lists them. */
const optionsSchema = z.object({
  platform: z.enum(['ios', 'android']).catch('ios'),
  scheme: z.enum(['light', 'dark']).optional().catch(undefined),
  fontScale: z.coerce.number().min(0.8).max(3).catch(1),
  /** The width of the workbench's phone. */
  width: z.coerce.number().min(320).max(430).catch(390),
  locale: z.string().catch('en-US'),
  /** Loads the sample household into an empty inventory, and skips onboarding. */
  sample: flag,
  onboarded: flag,
  api: z.url().optional().catch(undefined),
  /** The URL that launches the app. */
  link: z.string().optional(),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

export function parseOptions(search: string): PreviewOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(search)));
}

export function formatOptions(options: Partial<PreviewOptions>): string {
  const entries = Object.entries(options)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([name, value]) => [name, String(value)]);
  return `?${new URLSearchParams(entries)}`;
}
