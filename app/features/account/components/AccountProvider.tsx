import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@app/redux/hooks';
import { useServices } from '@app/services/useServices';
import { endSession } from '@data/account/sessionSlice';
import { useInventory } from '@data/hooks/useInventory';
import { SyncClient } from '@data/sync/SyncClient';
import { SyncProvider } from '@data/sync/SyncProvider';

/** Runs the sync client for as long as the app is open. */
export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const inventory = useInventory();
  const dispatch = useAppDispatch();
  const { billing, config, keychain, network } = useServices();
  const [client] = useState(
    () =>
      new SyncClient({
        inventory,
        dispatch,
        keychain,
        network,
        apiUrl: config.apiUrl,
        getCurrentPurchase: () => billing.currentEntitlement(),
      }),
  );

  useEffect(() => {
    client.start().catch(error => {
      console.warn('The stored session could not be resumed', error);
      dispatch(endSession('expired'));
    });
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void client.resumeSync();
      }
    });
    return () => {
      subscription.remove();
      client.stop();
    };
  }, [client, dispatch]);

  return <SyncProvider client={client}>{children}</SyncProvider>;
}
