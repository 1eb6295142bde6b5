import { Linking } from 'react-native';

import type { Links } from '@app/services/Links';

import { listenForNotificationTaps } from './notifications';

export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>();
  /** The latest URL that arrived before the app subscribed. */
  let pendingUrl: string | null = null;

  function takePendingUrl(): string | null {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  function reportUrl(url: string): void {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  // Both start now: the app subscribes only once its database is open.
  Linking.addEventListener('url', ({ url }) => reportUrl(url));
  listenForNotificationTaps(reportUrl);

  return {
    async getInitialUrl() {
      return takePendingUrl() ?? (await Linking.getInitialURL()) ?? null;
    },

    subscribe(listener) {
      listeners.add(listener);
      const missedUrl = takePendingUrl();
      if (missedUrl) {
        listener(missedUrl);
      }
      return () => {
        listeners.delete(listener);
      };
    },

    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
