// The desktop page: the phone between the test logins and the simulation controls.
import { useMutation } from '@tanstack/react-query';
import { useReducer } from 'react';

import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from '../../src/theme';
import { callDevEndpoint } from '../devApi';
import { clearAppData } from '../device/persistence';
import { DeviceCard } from './DeviceCard';
import { DriveCard } from './DriveCard';
import { LoginsCard } from './LoginsCard';
import { OutboxCard } from './OutboxCard';
import { PhoneFrame } from './PhoneFrame';

export function Panel() {
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);
  const reset = useMutation({
    mutationFn: () => callDevEndpoint('reset', { dataset: 'demo' }),
    onSuccess: () => {
      clearAppData();
      restartApp();
    },
  });

  return (
    <main className="panel">
      <div className="column">
        <header className="brand">
          <svg viewBox={BRAND_MARK_VIEW_BOX} aria-hidden>
            <path d={BRAND_MARK_PATH} />
          </svg>
          <div>
            <h1>Maqadi preview</h1>
            <p className="hint">Each browser tab is a separate phone.</p>
          </div>
        </header>
        <LoginsCard onSignIn={restartApp} />
      </div>
      <PhoneFrame launchCount={launchCount} />
      <div className="column">
        <DriveCard />
        <DeviceCard />
        <OutboxCard />
        <div className="actions">
          <button onClick={restartApp}>Restart the app</button>
          <button className="danger" disabled={reset.isPending} onClick={() => reset.mutate()}>
            Reset demo data
          </button>
        </div>
        {reset.error && <p className="error">{reset.error.message}</p>}
      </div>
    </main>
  );
}
