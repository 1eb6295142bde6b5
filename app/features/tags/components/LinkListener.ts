import { useEffect } from 'react';
import { StackActions } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';

import { useNavigationContainer } from '@app/navigation/useNavigationContainer';
import { useServices } from '@app/services/useServices';
import { parseThingUrl } from '@data/tags/thingLinks';

/** Opens the URLs that launch or reach the app. It only pushes, so an open draft stays. */
export function LinkListener(): null {
  const { links, config } = useServices();
  const container = useNavigationContainer();

  useEffect(() => {
    function openUrl(url: string): void {
      const thingId = parseThingUrl(url, config.linkDomain);
      const name = thingId ? 'ThingDetail' : 'InvalidLink';
      const params = thingId ? { thingId } : undefined;
      const route = container.getCurrentRoute();
      if (route?.name !== name || !isEqual(route.params, params)) {
        container.dispatch(StackActions.push(name, params));
      }
    }

    links.getInitialUrl().then(
      url => url && openUrl(url),
      error => console.warn('Failed to read the launch URL', error),
    );
    return links.subscribe(openUrl);
  }, [links, config, container]);

  return null;
}
