import { useState } from 'react';

import type { IconName } from '@app/components/Icon';
import type { Tone } from '@app/components/tones';
import { type Action, useAction } from '@app/hooks/useAction';
import type { Entitlement } from '@app/services/Billing';
import { useServices } from '@app/services/useServices';
import { ApiError, hasCode, OfflineError } from '@data/api/ApiError';
import { getErrorMessage } from '@data/errors';
import { useSyncClient } from '@data/sync/useSync';

interface PurchaseNotice {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

const NOTICES = {
  pending: {
    icon: 'clock-outline',
    tone: 'warning',
    title: 'Your purchase is waiting for approval',
    message: 'Plus starts as soon as the store confirms it.',
  },
  creditedLater: {
    icon: 'cloud-sync-outline',
    tone: 'warning',
    title: 'Your purchase went through',
    message: 'We couldn’t confirm it yet. Plus starts as soon as we can.',
  },
  storeFailed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'The store couldn’t complete that',
    message: 'Your plan hasn’t changed. Please try again.',
  },
  nothingToRestore: {
    icon: 'information-outline',
    tone: 'neutral',
    title: 'No subscription to restore',
    message: 'Check that this phone uses the store account that bought Plus.',
  },
} satisfies Record<string, PurchaseNotice>;

function describeCreditFailure(error: unknown): PurchaseNotice {
  if (hasCode(error, 'purchase_pending')) {
    return NOTICES.pending;
  }
  const isTransient =
    error instanceof OfflineError ||
    (error instanceof ApiError && error.status >= 500);
  return isTransient
    ? NOTICES.creditedLater
    : {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: 'Your plan hasn’t changed',
        message: getErrorMessage(error),
      };
}

interface Purchase {
  buyPackage: Action<[packageId: string, accountId: string]>;
  restorePurchase: Action<[]>;
  /** The outcome of the last attempt, unless it granted Plus or was cancelled. */
  notice: PurchaseNotice | null;
  /** The store has charged the user, and the server has yet to grant Plus. */
  isAwaitingCredit: boolean;
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const client = useSyncClient();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  function creditEntitlement(
    entitlement: Entitlement,
  ): Promise<PurchaseNotice | null> {
    return client
      .creditPurchase(entitlement)
      .then(
        ({ plan }) => (plan === 'plus' ? null : NOTICES.nothingToRestore),
        describeCreditFailure,
      );
  }

  async function buyPackage(
    packageId: string,
    accountId: string,
  ): Promise<PurchaseNotice | null> {
    // The user has paid for it already, and Google Play would charge for a second package.
    const entitlement = await billing.currentEntitlement();
    if (entitlement?.isUnfinished) {
      return creditEntitlement(entitlement);
    }
    const result = await billing.purchase(packageId, accountId);
    if (result.status === 'purchased') {
      return creditEntitlement(result.entitlement);
    }
    return result.status === 'pending' ? NOTICES.pending : null;
  }

  async function restorePurchase(): Promise<PurchaseNotice | null> {
    const entitlement = await billing.restore();
    return entitlement
      ? creditEntitlement(entitlement)
      : NOTICES.nothingToRestore;
  }

  async function showOutcome(
    attempt: Promise<PurchaseNotice | null>,
  ): Promise<void> {
    setNotice(null);
    setNotice(await attempt.catch(() => NOTICES.storeFailed));
  }

  return {
    notice,
    isAwaitingCredit: notice === NOTICES.creditedLater,
    buyPackage: useAction((packageId: string, accountId: string) =>
      showOutcome(buyPackage(packageId, accountId)),
    ),
    restorePurchase: useAction(() => showOutcome(restorePurchase())),
  };
}
