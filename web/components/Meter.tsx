import type { ReactElement } from 'react';
import clsx from 'clsx';
import { Label, ProgressBar } from 'react-aria-components';

import styles from './Meter.module.css';

interface MeterProps {
  label: string;
  value: number;
  maxValue: number;
  /** Such as "23 / 50". The default is a percentage. */
  valueLabel?: string;
  isCritical?: boolean;
}

/** Shows usage of a limit, or the progress of a task. */
export function Meter({
  label,
  isCritical,
  ...props
}: MeterProps): ReactElement {
  return (
    <ProgressBar {...props} className={styles.meter}>
      {({ percentage, valueText }) => (
        <>
          <Label>{label}</Label>
          <span>{valueText}</span>
          <div className={styles.track}>
            <div
              className={clsx(styles.bar, isCritical && styles.critical)}
              style={{ width: `${percentage}%` }}
            />
          </div>
        </>
      )}
    </ProgressBar>
  );
}
