// The optional argument of a mutation hook.

export interface MutationCallbacks<Result = unknown> {
  onSuccess?: (result: Result) => unknown;
  /** Replaces the default handler, which shows the error as a toast. */
  onError?: (error: unknown) => void;
}
