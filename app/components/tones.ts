import type { ColorName } from '@data/design/tokens';

export const TONES = {
  neutral: { background: 'fill', foreground: 'textSecondary' },
  accent: { background: 'accentSoft', foreground: 'accent' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
