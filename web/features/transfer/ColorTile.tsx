import type { ReactElement } from 'react';

import type { ThingColor } from '@data/records/thing';
import { Icon } from '@web/components/Icon';

import styles from './Transfer.module.css';

export function ColorTile({
  icon,
  color,
}: {
  icon: string;
  color: ThingColor;
}): ReactElement {
  return (
    <span
      className={styles.tile}
      style={{
        background: `var(--${color}-tile)`,
        color: `var(--${color}-glyph)`,
      }}
    >
      <Icon path={icon} size={20} />
    </span>
  );
}
