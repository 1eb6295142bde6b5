import type { ReactElement } from 'react';

import styles from './EmptyState.module.css';
import { Spinner } from './Spinner';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <div className={styles.state}>
      <Spinner label={message} />
      <p>{message}</p>
    </div>
  );
}
