import type { PreviewOptions } from './options';

export function getApiUrl(options: PreviewOptions): string {
  return options.api ?? import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000';
}
