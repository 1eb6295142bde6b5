import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';

const SUBSCRIPTIONS_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

/** Returns a function that opens the store's subscription settings. */
export function useManageSubscription(): () => Promise<void> {
  const { links, platform } = useServices();
  return useAction(() => links.openUrl(SUBSCRIPTIONS_URLS[platform])).runAction;
}
