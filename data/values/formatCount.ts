import { getNumberFormat } from './intlCache';

/** Formats "1 Thing" or "1,200 Things". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${getNumberFormat('en').format(count)} ${count === 1 ? singular : plural}`;
}

const BYTE_UNITS = [
  { label: 'GB', bytes: 1024 ** 3 },
  { label: 'MB', bytes: 1024 ** 2 },
];

/** Formats in binary units, as the plans do: "250 MB". */
export function formatBytes(bytes: number): string {
  const unit = BYTE_UNITS.find(candidate => bytes >= candidate.bytes);
  if (!unit) {
    return `${Math.ceil(bytes / 1024)} KB`;
  }
  const size = bytes / unit.bytes;
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${unit.label}`;
}
