// Controls of the trip simulator, which drives the first demo line along its route.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { callDevEndpoint } from '../devApi';
import { updateDeviceState } from '../device/state';
import { Card } from './Card';
import { SegmentedField } from './SegmentedField';

const STEP_INTERVAL_MS = 2000;
const QUERY_KEY = ['simulator'];

const DIRECTIONS = { to_dest: 'Outbound', home: 'Home' };
const MODES = { automatic: 'Simulated', vehicle_only: 'You' };
const MODE_HINTS = {
  automatic: 'Watch it as the active rider, as staff, or through a shared link.',
  vehicle_only: 'Sign in as the driver and start the trip. The van waits at each stop.',
};

interface SimulatorState {
  isActive: boolean;
  progressRatio: number;
}

export function DriveCard() {
  const queryClient = useQueryClient();
  const [direction, setDirection] = useState<keyof typeof DIRECTIONS>('to_dest');
  const [mode, setMode] = useState<keyof typeof MODES>('automatic');

  // Only the visible tab polls, so the van keeps one speed however many tabs are open.
  const { data: state, error } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => {
      const current = await callDevEndpoint<SimulatorState>('simulator');
      return current.isActive ? callDevEndpoint<SimulatorState>('simulator/step', {}) : current;
    },
    refetchInterval: STEP_INTERVAL_MS,
  });
  const toggle = useMutation({
    mutationFn: () =>
      state?.isActive
        ? callDevEndpoint('simulator/stop', {})
        : callDevEndpoint('simulator/start', { mode, direction }),
    onSuccess: nextState => queryClient.setQueryData(QUERY_KEY, nextState),
  });

  const isSimulatorDriving = state?.isActive ?? false;
  useEffect(() => updateDeviceState({ isSimulatorDriving }), [isSimulatorDriving]);

  return (
    <Card title="Simulated drive" error={toggle.error ?? error}>
      <SegmentedField label="Trip" options={DIRECTIONS} value={direction} onChange={setDirection} />
      <SegmentedField label="Driver" options={MODES} value={mode} onChange={setMode} />
      <p className="hint">{MODE_HINTS[mode]}</p>
      {state?.isActive && <progress aria-label="Route progress" value={state.progressRatio} />}
      <button className="primary" disabled={toggle.isPending} onClick={() => toggle.mutate()}>
        {state?.isActive ? 'Stop the drive' : 'Start the drive'}
      </button>
    </Card>
  );
}
