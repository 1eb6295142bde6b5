import { z } from 'zod';

import { idSchema, timestampSchema } from './fieldSchemas';
import type { RecordStamps } from './RecordStamps';

export const tagLinkSchema = z.object({
  tagUid: z.string().regex(/^[0-9A-F]{2,64}$/),
  thingId: idSchema,
  linkedAt: timestampSchema,
});

export type TagLinkFields = z.output<typeof tagLinkSchema>;
export type TagLink = TagLinkFields & RecordStamps;
