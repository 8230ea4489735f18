// Interface of the device's network state.

export interface NetworkAdapter {
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
