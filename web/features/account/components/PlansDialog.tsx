import { mdiCellphone, mdiCheck } from '@mdi/js';
import type { ReactElement } from 'react';

import { useMetadata } from '@data/hooks/useInventory';
import {
  FREE_STORAGE_BYTES,
  FREE_THING_LIMIT,
  PLUS_STORAGE_BYTES,
} from '@data/records/limits';
import { formatBytes } from '@data/values/formatCount';
import { Badge } from '@web/components/Badge';
import { Banner } from '@web/components/Banner';
import { Dialog } from '@web/components/dialog/Dialog';
import { Icon } from '@web/components/Icon';

import styles from './PlansDialog.module.css';

const PLANS = [
  {
    id: 'free',
    name: 'Free',
    things: `Up to ${FREE_THING_LIMIT} Things`,
    bytes: FREE_STORAGE_BYTES,
  },
  {
    id: 'plus',
    name: 'Plus',
    things: 'Unlimited Things',
    bytes: PLUS_STORAGE_BYTES,
  },
];

export function PlansDialog(): ReactElement {
  const currentPlan = useMetadata('account')?.plan;
  return (
    <Dialog title="Plans" size="medium" cancelLabel="Done">
      <div className={styles.plans}>
        {PLANS.map(({ id, name, things, bytes }) => (
          <div
            key={id}
            className={styles.plan}
            aria-current={id === currentPlan}
          >
            <h3>
              {name}{' '}
              {id === currentPlan && <Badge tone="accent">Your plan</Badge>}
            </h3>
            <ul>
              {[
                things,
                `${formatBytes(bytes)} of photos and files`,
                'Sync between phone and web',
              ].map(feature => (
                <li key={feature}>
                  <Icon path={mdiCheck} />
                  {feature}
                </li>
              ))}
            </ul>
          </div>
        ))}
      </div>
      <Banner
        tone="accent"
        icon={mdiCellphone}
        title={
          currentPlan === 'plus'
            ? 'Manage Plus on your phone'
            : 'Get Plus on your phone'
        }
      >
        {currentPlan === 'plus'
          ? 'Change or cancel it among your subscriptions in the App Store or Google Play.'
          : 'Open Plans in the Holdall app for monthly and annual prices. Plus applies here as soon as you subscribe.'}
      </Banner>
    </Dialog>
  );
}
