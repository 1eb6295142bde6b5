import type { ReactElement } from 'react';

import type { ThingColor } from '@data/records/thing';
import { Icon } from '@web/components/Icon';
import sectionStyles from '@web/components/Section.module.css';

export function ColorTile({
  icon,
  color,
}: {
  icon: string;
  color: ThingColor;
}): ReactElement {
  return (
    <span
      className={sectionStyles.tile}
      style={{
        background: `var(--${color}-tile)`,
        color: `var(--${color}-glyph)`,
      }}
    >
      <Icon path={icon} size={20} />
    </span>
  );
}
