/** The zero of each script that a phone's keypad can type: Arabic, Persian, Devanagari, Bengali, Myanmar. */
const ZERO_CHAR_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

const ASCII_DIGITS = new Map(
  ZERO_CHAR_CODES.flatMap(zero =>
    [...'0123456789'].map(
      (digit, offset) => [String.fromCharCode(zero + offset), digit] as const,
    ),
  ),
);

/** Converts the digits of other scripts, and full-width characters, to ASCII. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, character => ASCII_DIGITS.get(character) ?? character);
}
