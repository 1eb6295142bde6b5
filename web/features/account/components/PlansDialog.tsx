import type { ReactElement } from 'react';
import { mdiCellphone, mdiCheck } from '@mdi/js';

import { PLAN_FEATURES, PLAN_LABELS } from '@data/account/describePlan';
import { useMetadata } from '@data/hooks/useInventory';
import { Badge } from '@web/components/Badge';
import { Banner } from '@web/components/Banner';
import { Dialog } from '@web/components/dialog/Dialog';
import { Icon } from '@web/components/Icon';

import styles from './PlansDialog.module.css';

const PLANS = ['free', 'plus'] as const;

export function PlansDialog(): ReactElement {
  const currentPlan = useMetadata('account')?.plan;
  return (
    <Dialog title="Plans" size="medium" cancelLabel="Done">
      <div className={styles.plans}>
        {PLANS.map(plan => (
          <div
            key={plan}
            className={styles.plan}
            aria-current={plan === currentPlan}
          >
            <h3>
              {PLAN_LABELS[plan]}{' '}
              {plan === currentPlan && <Badge tone="accent">Your plan</Badge>}
            </h3>
            <ul>
              {PLAN_FEATURES.map(({ label, [plan]: amount }) => (
                <li key={label}>
                  {label}{' '}
                  <strong>
                    {amount === true ? (
                      <Icon path={mdiCheck} label="Included" />
                    ) : (
                      amount
                    )}
                  </strong>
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
