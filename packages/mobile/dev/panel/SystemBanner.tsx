// Shows the app's latest request of the operating system: a notification, the dialer, a share.
import { useEffect, useState } from 'react';

import { updateDeviceState, watchDeviceField } from '../device/state';
import type { DeviceEvent } from '../device/types';

const DISPLAY_DURATION_MS = 8000;

function describeEvent(event: DeviceEvent): [title: string, body: string] {
  switch (event.kind) {
    case 'notification':
      return [event.title, event.body];
    case 'share':
      return ['Share sheet: click to open the link', event.url];
    case 'copy':
      return ['Copied', event.text];
    case 'dial':
      return ['Dialer', event.phoneNumber];
    case 'openUrl':
      return ['Opened in another app', event.url];
    case 'openNavigation':
      return ['Navigation app', `${event.lat}, ${event.lng}`];
    case 'openSettings':
      return ['System settings', 'Use the switches under "This phone".'];
  }
}

export function SystemBanner() {
  const [event, setEvent] = useState<DeviceEvent>();

  useEffect(() => watchDeviceField('events', events => setEvent(events.at(-1))), []);
  useEffect(() => {
    const timer = setTimeout(() => setEvent(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [event]);

  if (!event) {
    return null;
  }

  const handleClick = () => {
    setEvent(undefined);
    if (event.kind === 'notification') {
      updateDeviceState({ pendingTap: event.data });
    } else if (event.kind === 'share') {
      open(event.url, '_blank', 'noopener');
    }
  };

  const [title, body] = describeEvent(event);
  return (
    <button className="system-banner" dir="auto" onClick={handleClick}>
      <strong>{title}</strong>
      <span>{body}</span>
    </button>
  );
}
