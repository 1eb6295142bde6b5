import type { ReactElement } from 'react';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { getThingAppearance } from '@data/design/thingIcons';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { IconTileProps } from '@app/components/IconTile';
import { Picture } from '@app/components/Picture';

interface ThingPictureProps extends Omit<IconTileProps, 'icon' | 'color'> {
  thing: Pick<ThingSummary, 'kind' | 'icon' | 'color'> &
    Partial<Pick<ThingSummary, 'cover'>>;
}

/** The thumbnail of a Thing's cover photo, or else its icon tile. */
export function ThingPicture({
  thing,
  ...props
}: ThingPictureProps): ReactElement {
  const { uri } = useAttachmentUri(thing.cover ?? null, 'thumbnail');
  return <Picture uri={uri} {...getThingAppearance(thing)} {...props} />;
}
