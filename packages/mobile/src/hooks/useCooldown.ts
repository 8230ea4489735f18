// Counts down the seconds until an action is allowed again.
import { useCallback, useEffect, useState } from 'react';

export function useCooldown(
  initialSeconds = 0,
): [remainingSeconds: number, start: (seconds: number) => void] {
  // A deadline, not a counter: timers pause while the user reads the SMS in another app.
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadline - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  const start = useCallback((seconds: number) => {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }, []);
  return [remainingSeconds, start];
}
