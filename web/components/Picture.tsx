import type { ReactElement } from 'react';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import {
  getThingAppearance,
  type ThingAppearance,
} from '@data/design/thingIcons';
import {
  type AttachmentVariant,
  useAttachmentUri,
} from '@data/hooks/useAttachmentUri';
import type { AttachmentSource } from '@data/records/attachment';
import { THING_ICON_PATHS } from '@web/theme/thingIconPaths';

import { Icon } from './Icon';
import styles from './Picture.module.css';

const PHOTO_PLACEHOLDER: ThingAppearance = { icon: 'camera', color: 'gray' };

function Photo({
  photo,
  variant,
}: {
  photo: AttachmentSource;
  variant: AttachmentVariant;
}): ReactElement | null {
  const { uri } = useAttachmentUri(photo, variant);
  return uri ? <img src={uri} alt="" draggable={false} /> : null;
}

interface PictureProps {
  photo: AttachmentSource | null;
  variant?: AttachmentVariant;
  /** Shows without a photo, and until the photo has downloaded. */
  appearance?: ThingAppearance;
  /** In pixels. Without a size, the picture fills its parent. */
  size?: number;
}

export function Picture({
  photo,
  variant = 'thumbnail',
  appearance = PHOTO_PLACEHOLDER,
  size,
}: PictureProps): ReactElement {
  const { icon, color } = appearance;
  return (
    <span
      className={styles.picture}
      style={{
        width: size,
        height: size,
        borderRadius: size && size / 4,
        background: `var(--${color}-tile)`,
        color: `var(--${color}-glyph)`,
      }}
    >
      <Icon path={THING_ICON_PATHS[icon]} size={size ? size * 0.56 : '40%'} />
      {photo && <Photo key={photo.id} photo={photo} variant={variant} />}
    </span>
  );
}

export function ThingPicture({
  thing,
  size,
}: {
  thing: Pick<ThingSummary, 'cover' | 'kind' | 'icon' | 'color'>;
  size?: number;
}): ReactElement {
  return (
    <Picture
      photo={thing.cover}
      appearance={getThingAppearance(thing)}
      size={size}
    />
  );
}
