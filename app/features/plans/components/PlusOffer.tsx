import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { LoadingState } from '@app/components/LoadingState';
import { Text } from '@app/components/Text';
import { useOpenForResult } from '@app/navigation/results';
import type { BillingPackage } from '@app/services/Billing';
import { useServices } from '@app/services/useServices';
import { SPACING } from '@data/design/tokens';
import { useSession } from '@data/sync/useSync';

import { getSavingPercent, PERIOD_LABELS } from '../describePackage';
import { usePurchase } from '../hooks/usePurchase';
import { PackageOption } from './PackageOption';

/** The store's packages, with the buy and restore buttons. Both need a signed-in account. */
export function PlusOffer(): ReactElement {
  const { billing } = useServices();
  const { account } = useSession();
  const openForResult = useOpenForResult();
  const { buyPackage, restorePurchase, notice, isAwaitingCredit } =
    usePurchase();
  const [period, setPeriod] = useState<BillingPackage['period']>('annual');
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['billingPackages'],
    queryFn: () => billing.getPackages(),
  });

  const packages = sortBy(data, 'period');
  const selectedPackage =
    packages.find(item => item.period === period) ?? packages[0];
  if (!selectedPackage) {
    return isFetching ? (
      <LoadingState message="Getting prices…" />
    ) : (
      <Banner
        isAlert
        tone="danger"
        icon="store-off-outline"
        title="Can’t reach the store"
        message="Check your connection. Your plan hasn’t changed."
        actions={[{ label: 'Retry', onPress: refetch }]}
      />
    );
  }

  const signIn = (): Promise<unknown> => openForResult('SignIn', undefined);
  const price = `${selectedPackage.displayPrice} a ${PERIOD_LABELS[selectedPackage.period].unit}`;
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Billing period"
        style={styles.options}
      >
        {packages.map(item => (
          <PackageOption
            key={item.id}
            billingPackage={item}
            savingPercent={
              item.period === 'annual' ? getSavingPercent(packages) : 0
            }
            isSelected={item === selectedPackage}
            onSelect={() => setPeriod(item.period)}
          />
        ))}
      </View>
      {notice && <Banner isAlert {...notice} />}
      <View>
        <Button
          label={account ? `Get Plus for ${price}` : 'Sign in to get Plus'}
          isLoading={buyPackage.isRunning}
          isDisabled={restorePurchase.isRunning || isAwaitingCredit}
          onPress={() =>
            account
              ? buyPackage.runAction(selectedPackage.id, account.userId)
              : signIn()
          }
        />
        <Button
          variant="text"
          label="Restore purchases"
          isLoading={restorePurchase.isRunning}
          isDisabled={buyPackage.isRunning}
          onPress={async () =>
            (account || (await signIn())) && restorePurchase.runAction()
          }
        />
        <Text variant="caption" color="textSecondary" align="center">
          Renews automatically at {price} until you cancel.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
