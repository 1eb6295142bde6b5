import type { ComponentProps, ReactElement } from 'react';

import type { Task } from '@data/hooks/useTask';
import { Banner } from '@web/components/Banner';
import { Dialog } from '@web/components/dialog/Dialog';
import { Meter } from '@web/components/Meter';
import { useUnloadWarning } from '@web/hooks/useUnloadWarning';
import textStyles from '@web/theme/text.module.css';

import styles from './Transfer.module.css';

interface TransferDialogProps extends ComponentProps<typeof Dialog> {
  /** While it runs, its progress replaces the content. */
  task: Pick<Task, 'progress' | 'errorMessage'> &
    Partial<Pick<Task, 'cancelTask'>>;
}

/** The dialog around each step of an export, a restore or an import. */
export function TransferDialog({
  task,
  children,
  ...props
}: TransferDialogProps): ReactElement {
  const { progress, errorMessage, cancelTask } = task;
  useUnloadWarning(progress !== null);

  if (progress) {
    return (
      <Dialog
        title={props.title}
        size="medium"
        isLocked={!cancelTask}
        cancelLabel={cancelTask ? 'Stop' : null}
      >
        <div className={styles.progress}>
          <Meter
            label={progress.label}
            value={progress.fraction}
            maxValue={1}
          />
          <p className={textStyles.caption}>
            Keep this tab open until this finishes.
          </p>
        </div>
      </Dialog>
    );
  }
  return (
    <Dialog size="medium" {...props}>
      {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
      {children}
    </Dialog>
  );
}
