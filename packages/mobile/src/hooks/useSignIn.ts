// Requests and verifies the one-time code.
import { useMutation } from '@tanstack/react-query';

import type { SentCode } from '../api';
import { requestCodeMutation, verifyCodeMutation } from '../api/@tanstack/react-query.gen';
import { useSessionStatus } from '../context/SessionContext';
import type { MutationCallbacks } from './mutationCallbacks';

export function useRequestCode(callbacks: MutationCallbacks<SentCode>) {
  return useMutation({ ...requestCodeMutation(), ...callbacks });
}

export function useVerifyCode(onError: (error: unknown) => void) {
  const { startSession } = useSessionStatus();
  return useMutation({ ...verifyCodeMutation(), onSuccess: startSession, onError });
}
