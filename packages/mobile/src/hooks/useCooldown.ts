// Counts down the seconds until an action is allowed again.
import { useCallback, useEffect, useState } from 'react';

export function useCooldown(
  initialSeconds = 0,
): [remainingSeconds: number, startCooldown: (seconds: number) => void] {
  // A deadline, not a counter: timers pause while the user reads the SMS in another app.
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadline - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  const startCooldown = useCallback((seconds: number) => {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }, []);
  return [remainingSeconds, startCooldown];
}
