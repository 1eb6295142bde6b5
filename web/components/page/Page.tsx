import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { mdiArrowLeft, mdiMenu } from '@mdi/js';
import clsx from 'clsx';
import { useNavigate } from 'react-router';

import { Button } from '../Button';
import { OpenNavigationContext } from './NavigationContext';
import styles from './Page.module.css';

interface PageProps {
  title: string;
  /** Shows a Back button that leads there. */
  backPath?: string;
  /** Controls beside the title. */
  actions?: ReactNode;
  /** A full page fills the window and scrolls its own list. A column page scrolls whole. */
  layout?: 'column' | 'full';
  children: ReactNode;
}

export function Page({
  title,
  backPath,
  actions,
  layout = 'column',
  children,
}: PageProps): ReactElement {
  const navigate = useNavigate();
  const openNavigation = useContext(OpenNavigationContext);
  useEffect(() => {
    document.title = `${title} · Holdall`;
    return () => {
      document.title = 'Holdall';
    };
  }, [title]);

  return (
    <div className={styles.scroller}>
      <div className={clsx(styles.page, styles[layout])}>
        <div className={styles.header}>
          {backPath && (
            <Button
              variant="plain"
              icon={mdiArrowLeft}
              aria-label="Back"
              onPress={() => navigate(backPath)}
            />
          )}
          {!backPath && openNavigation && (
            <Button
              variant="plain"
              icon={mdiMenu}
              aria-label="Open navigation"
              onPress={openNavigation}
            />
          )}
          <h1>{title}</h1>
          {actions}
        </div>
        {children}
      </div>
    </div>
  );
}
