import { Linking } from 'react-native';

import type { Links } from '@app/services/Links';

import { listenForNotificationTaps } from './notifications';

export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>();
  /** The URL of a notification that was tapped before the app subscribed. */
  let pendingUrl: string | null = null;

  function takePendingUrl(): string | null {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  listenForNotificationTaps(url => {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  });

  return {
    async getInitialUrl() {
      return takePendingUrl() ?? (await Linking.getInitialURL()) ?? null;
    },

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      listeners.add(listener);
      const missedUrl = takePendingUrl();
      if (missedUrl) {
        listener(missedUrl);
      }
      return () => {
        subscription.remove();
        listeners.delete(listener);
      };
    },

    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
