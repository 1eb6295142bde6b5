import { useEffect } from 'react';
import { StackActions, TabActions } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';

import { useNavigationContainer } from '@app/navigation/useNavigationContainer';
import { useServices } from '@app/services/useServices';
import { SCHEDULE_URL } from '@data/reminders/planReminders';
import { parseThingUrl } from '@data/tags/thingLinks';

/** Opens the URLs that launch or reach the app. It closes no modal, so an open draft stays. */
export function LinkListener(): null {
  const { links, config } = useServices();
  const container = useNavigationContainer();

  useEffect(() => {
    function showMaintenanceTab(): void {
      const tabsRoute = container.getRootState()?.routes[0];
      container.dispatch({
        ...TabActions.jumpTo('MaintenanceTab', {
          screen: 'Maintenance',
          pop: true,
        }),
        target: tabsRoute?.state?.key,
      });
    }

    function openUrl(url: string): void {
      if (url === SCHEDULE_URL) {
        showMaintenanceTab();
        return;
      }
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
