import type { ReactElement } from 'react';
import clsx from 'clsx';

import styles from './TreeIndent.module.css';

/** Deeper levels share the last indentation, so that names keep their room. */
const MAX_LEVEL_COUNT = 4;

/** Draws the dashed connectors that join a tree row to its ancestors. */
export function TreeIndent({
  lastSiblingFlags,
}: {
  lastSiblingFlags: boolean[];
}): ReactElement {
  const flags = lastSiblingFlags.slice(-MAX_LEVEL_COUNT);
  return (
    <span className={styles.indent}>
      {flags.map((isLast, index) => (
        <span
          key={index}
          className={clsx(
            styles.level,
            !isLast && styles.continued,
            index === flags.length - 1 && styles.branch,
          )}
        />
      ))}
    </span>
  );
}
