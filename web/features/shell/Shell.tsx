import { type ReactElement, useState } from 'react';
import { Outlet, useLocation } from 'react-router';

import { Drawer } from '@web/components/dialog/Drawer';
import { OpenNavigationContext } from '@web/components/page/NavigationContext';
import { SyncBanners } from '@web/features/account/components/SyncBanners';
import { useMediaQuery } from '@web/hooks/useMediaQuery';

import styles from './Shell.module.css';
import { Sidebar } from './Sidebar';
import { useSearchShortcut } from './useSearchShortcut';

export function Shell(): ReactElement {
  const isNarrow = useMediaQuery('(width < 900px)');
  const location = useLocation();
  // Every navigation has a new key, and so closes the drawer.
  const [drawerLocationKey, setDrawerLocationKey] = useState<string | null>(
    null,
  );
  if (drawerLocationKey !== null && drawerLocationKey !== location.key) {
    setDrawerLocationKey(null);
  }
  useSearchShortcut();

  return (
    <div className={styles.shell}>
      <a href="#main" className={styles.skipLink}>
        Skip to content
      </a>
      {!isNarrow && <Sidebar />}
      {isNarrow && drawerLocationKey !== null && (
        <Drawer
          label="Navigation"
          edge="left"
          onClose={() => setDrawerLocationKey(null)}
        >
          <Sidebar />
        </Drawer>
      )}
      <main id="main" tabIndex={-1} className={styles.main}>
        <div className={styles.banners}>
          <SyncBanners />
        </div>
        <div className={styles.content}>
          <OpenNavigationContext
            value={isNarrow ? () => setDrawerLocationKey(location.key) : null}
          >
            <Outlet />
          </OpenNavigationContext>
        </div>
      </main>
    </div>
  );
}
