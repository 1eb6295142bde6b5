/** Text lengths count code points. The server enforces the same values. */
export const LIMITS = {
  nameLength: 120,
  descriptionLength: 2_000,
  notesLength: 20_000,
  serialLength: 200,
  placeNameLength: 200,
  addressLength: 300,
  accuracyMeters: 100_000_000,
  detailCount: 100,
  detailLabelLength: 40,
  detailValueLength: 200,
  quantity: 1_000_000,
  repeatCount: 999,
  fileNameLength: 255,
  fileBytes: 25 * 1024 * 1024,
  photoCount: 30,
  nestingDepth: 50,
  retentionDays: 30,
} as const;

export const FREE_THING_LIMIT = 50;
export const FREE_STORAGE_BYTES = 250 * 1024 ** 2;
export const PLUS_STORAGE_BYTES = 5 * 1024 ** 3;
