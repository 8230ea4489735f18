// Switches for the simulated phone's network and location.
import { DEFAULT_POSITION, updateDeviceState } from '../device/state';
import { Card } from './Card';
import { SegmentedField } from './SegmentedField';
import { useDeviceField } from './useDeviceField';

export function DeviceCard() {
  return (
    <Card title="This phone">
      <SegmentedField
        label="Network"
        options={{ online: 'Online', offline: 'Offline', unreachable: 'No response' }}
        value={useDeviceField('network')}
        onChange={network => updateDeviceState({ network })}
      />
      <SegmentedField
        label="Location permission"
        options={{ granted: 'Granted', denied: 'Denied' }}
        value={useDeviceField('locationPermission')}
        onChange={locationPermission => updateDeviceState({ locationPermission })}
      />
      <SegmentedField
        label="GPS"
        options={{ available: 'Signal', lost: 'No signal' }}
        value={useDeviceField('position') ? 'available' : 'lost'}
        onChange={signal =>
          updateDeviceState({ position: signal === 'available' ? DEFAULT_POSITION : null })
        }
      />
    </Card>
  );
}
