import type { ReactElement } from 'react';

import type { PreviewControls } from '../PreviewControls';
import { Section, Select, Toggle } from './controls';

export function DevicePanel({
  phone,
}: {
  phone: PreviewControls;
}): ReactElement {
  const { camera, disk, geolocation, links, notifications } = phone;
  const [nextNotification] = notifications.scheduled;
  const openedUrl = links.openedUrls.at(-1);
  return (
    <Section title="Device">
      <Select
        label="Location"
        value={geolocation.status}
        labels={{ success: 'Granted', denied: 'Denied', failed: 'Times out' }}
        onChange={status => (geolocation.status = status)}
      />
      <Select
        label="Camera"
        value={camera.access}
        labels={{
          granted: 'Granted',
          denied: 'Denied',
          unavailable: 'Not available',
        }}
        onChange={access => (camera.access = access)}
      />
      <Select
        label="Notifications"
        value={notifications.permission}
        labels={{
          undetermined: 'Not asked yet',
          granted: 'Granted',
          denied: 'Denied',
        }}
        onChange={permission => (notifications.permission = permission)}
      />
      <Toggle
        label="Storage full"
        isOn={disk.isFull}
        onChange={isOn => (disk.isFull = isOn)}
      />
      {nextNotification && (
        <div className="buttons">
          <button onClick={() => links.receiveUrl(nextNotification.url)}>
            Tap the next reminder: {nextNotification.title}
          </button>
        </div>
      )}
      {openedUrl && <p>The app opened {openedUrl}</p>}
    </Section>
  );
}
