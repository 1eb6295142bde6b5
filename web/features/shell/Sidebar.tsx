import { Fragment, type ReactElement, type ReactNode } from 'react';
import {
  mdiCog,
  mdiCogOutline,
  mdiShape,
  mdiShapeOutline,
  mdiWrench,
  mdiWrenchOutline,
} from '@mdi/js';
import { VisuallyHidden } from 'react-aria-components';
import { Link, useLocation } from 'react-router';

import { useThingUsage } from '@data/hooks/useInventory';
import { useDueEntries } from '@data/hooks/useMaintenanceQueries';
import { useToday } from '@data/hooks/useToday';
import { isOverdue } from '@data/maintenance/dueEntries';
import { Badge } from '@web/components/Badge';
import { Icon } from '@web/components/Icon';
import { Logo } from '@web/components/Logo';
import { AccountSummary } from '@web/features/account/components/AccountSummary';
import { SpaceTree } from '@web/features/spaces/SpaceTree';

import styles from './Sidebar.module.css';

interface NavigationLinkProps {
  to: string;
  label: string;
  icon: string;
  currentIcon: string;
  isCurrent: boolean;
  children?: ReactNode;
}

function NavigationLink({
  to,
  label,
  icon,
  currentIcon,
  isCurrent,
  children,
}: NavigationLinkProps): ReactElement {
  return (
    <Link
      to={to}
      className={styles.link}
      aria-current={isCurrent ? 'page' : undefined}
    >
      <Icon path={isCurrent ? currentIcon : icon} size={20} />
      <span className={styles.label}>{label}</span> {children}
    </Link>
  );
}

function OverdueBadge(): ReactElement | null {
  const today = useToday();
  const { data: entries = [] } = useDueEntries();
  const { length } = entries.filter(entry => isOverdue(entry.nextDue, today));
  // The word has no room beside a count of three digits.
  const Word = length < 100 ? Fragment : VisuallyHidden;
  return length > 0 ? (
    <Badge tone="danger">
      {length} <Word>overdue</Word>
    </Badge>
  ) : null;
}

export function Sidebar(): ReactElement {
  const { thingCount } = useThingUsage();
  const section = useLocation().pathname.split('/')[1];
  return (
    <nav aria-label="Main" className={styles.sidebar}>
      <div className={styles.logo}>
        <Logo />
      </div>
      <div>
        <NavigationLink
          to="/"
          label="Things"
          icon={mdiShapeOutline}
          currentIcon={mdiShape}
          isCurrent={section === '' || section === 'thing'}
        >
          {thingCount > 0 && (
            <span className={styles.count}>
              {thingCount.toLocaleString('en')}
            </span>
          )}
        </NavigationLink>
        <NavigationLink
          to="/maintenance"
          label="Maintenance"
          icon={mdiWrenchOutline}
          currentIcon={mdiWrench}
          isCurrent={section === 'maintenance'}
        >
          <OverdueBadge />
        </NavigationLink>
        <NavigationLink
          to="/settings"
          label="Settings"
          icon={mdiCogOutline}
          currentIcon={mdiCog}
          isCurrent={section === 'settings'}
        />
      </div>
      <SpaceTree />
      <AccountSummary />
    </nav>
  );
}
