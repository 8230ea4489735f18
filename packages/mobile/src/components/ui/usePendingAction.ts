// Tracks an action that may return a promise, and ignores calls until that promise settles.

import { useRef, useState } from 'react';

export function usePendingAction(action: (() => unknown) | undefined) {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunning = useRef(false);

  function runAction(): void {
    if (isRunning.current) {
      return;
    }
    const result = action?.();
    if (result instanceof Promise) {
      isRunning.current = true;
      setIsPending(true);
      void result.finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
    }
  }

  return { isPending, runAction };
}
