import { type ReactElement, useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { useToast } from '@app/components/toast/useToast';
import { useLatestCallback } from '@app/hooks/useLatestCallback';
import { useReturnResult } from '@app/navigation/results';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { describeRenewal } from '@data/account/describePlan';
import { FREE_THING_LIMIT } from '@data/records/limits';
import { useSession } from '@data/sync/useSync';

import { LegalLinks } from '../components/LegalLinks';
import { PlanComparison } from '../components/PlanComparison';
import { PlansHeading } from '../components/PlansHeading';
import { PlusOffer } from '../components/PlusOffer';
import { useManageSubscription } from '../hooks/useManageSubscription';

export function PlansScreen({ route }: ScreenProps<'Plans'>): ReactElement {
  const { account } = useSession();
  const { haptics, locale } = useServices();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const returnResult = useReturnResult<'Plans'>();
  const manageSubscription = useManageSubscription();
  const isPlus = account?.plan === 'plus';
  const [wasPlus] = useState(isPlus);

  // Plus can arrive by a purchase, a restore, a sign-in or a later approval.
  const isUpgraded = isPlus && !wasPlus && isFocused;
  const finishUpgrade = useLatestCallback(() => {
    haptics.playFeedback('success');
    showToast({ message: 'Welcome to Holdall Plus' });
    returnResult('upgraded');
  });
  useEffect(() => {
    if (isUpgraded) {
      finishUpgrade();
    }
  }, [isUpgraded, finishUpgrade]);

  if (isPlus) {
    return (
      <ModalScreen title="Plans" cancelLabel="Close">
        <PlansHeading
          title="You have Holdall Plus"
          message={describeRenewal(account, locale) ?? 'Thank you!'}
        />
        <PlanComparison />
        <Button
          variant="tonal"
          label="Manage subscription"
          onPress={manageSubscription}
        />
        <LegalLinks />
      </ModalScreen>
    );
  }
  return (
    <ModalScreen title="Plans" cancelLabel="Close">
      <PlansHeading
        title="Room for everything"
        message={
          route.params?.reason === 'thingLimit'
            ? `The Free plan holds ${FREE_THING_LIMIT} Things. Keep adding with Holdall Plus.`
            : 'Keep adding with Holdall Plus.'
        }
      />
      <PlanComparison />
      <PlusOffer />
      <LegalLinks />
    </ModalScreen>
  );
}
