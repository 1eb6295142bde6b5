import type { Control } from 'react-hook-form';

import type { AttachmentDraft } from '@data/records/attachment';
import type { ThingFields } from '@data/records/thing';
import type { ThingFormValues } from '@data/things/thingForm';

/** What an editor starts from. */
export interface ThingDraft {
  fields: ThingFields;
  /** Present when the editor changes a stored Thing. */
  stored?: { id: string; photos: AttachmentDraft[]; entryPhotoCount: number };
  /** Another Thing's photos, which the editor copies when it opens. */
  photosToCopy?: AttachmentDraft[];
}

export interface SectionProps {
  control: Control<ThingFormValues, unknown, ThingFields>;
}
