import type { Attachment } from '@data/records/attachment';

/** Returns the photos of one entry, or of the Thing itself, with the cover first. */
export function selectPhotos(
  attachments: Attachment[],
  maintenanceId: string | null,
  coverId?: string,
): Attachment[] {
  const photos = attachments.filter(
    attachment =>
      attachment.type === 'photo' && attachment.maintenanceId === maintenanceId,
  );
  return [
    ...photos.filter(({ id }) => id === coverId),
    ...photos.filter(({ id }) => id !== coverId),
  ];
}
