import type { ReactElement } from 'react';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { getThingAppearance } from '@data/design/thingIcons';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';

import type { IconTileProps } from './IconTile';
import { Picture } from './Picture';

interface ThingPictureProps extends Omit<IconTileProps, 'icon' | 'color'> {
  thing: Pick<ThingSummary, 'kind' | 'icon' | 'color' | 'cover'>;
}

/** A Thing's cover thumbnail, or else its icon. */
export function ThingPicture({
  thing,
  ...props
}: ThingPictureProps): ReactElement {
  const { uri } = useAttachmentUri(thing.cover, 'thumbnail');
  return <Picture uri={uri} {...getThingAppearance(thing)} {...props} />;
}
