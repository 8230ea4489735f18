// Restores, starts and ends the session, and gives each session its own persisted query cache.
import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import type { User } from '../api';
import { subscribeToResume } from '../services/connectivity';
import { setRequestToken, subscribeToTokenRefusal } from '../services/httpClient';
import { createQueryClient } from '../services/queryClient';
import { createPersistOptions } from '../services/queryPersistence';
import {
  clearSession,
  loadSession,
  saveSession,
  saveSessionUser,
  type StoredSession,
} from '../services/sessionStore';
import { sendPendingSignOut } from '../services/signOutSender';
import { useDevice } from './DeviceContext';
import { useRequiredContext } from './useRequiredContext';

type SessionEndReason = 'signed_out' | 'revoked' | 'deleted';

interface Session extends StoredSession {
  updateUser: (user: User) => void;
  /** Drops the session and its cached data on this device. It calls no endpoint. */
  endSession: (reason: SessionEndReason) => void;
}

interface SessionStatus {
  isSignedIn: boolean;
  /** Why the previous session ended, for the explanation on the sign-in screen. */
  endReason: SessionEndReason | null;
  startSession: (session: StoredSession) => Promise<void>;
}

const SessionStatusContext = createContext<SessionStatus | null>(null);
const SessionContext = createContext<Session | null>(null);

interface SignedInProviderProps extends PropsWithChildren {
  storedSession: StoredSession;
  onEnd: (reason: SessionEndReason) => void;
}

function SignedInProvider({ storedSession, onEnd, children }: SignedInProviderProps) {
  const device = useDevice();
  const { token } = storedSession;
  const [user, updateUser] = useState(storedSession.user);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(device.storage, user.id));

  // In an effect, so that a response that arrives after sign-out cannot store the account again.
  useEffect(() => void saveSessionUser(device, user), [device, user]);

  const endSession = useCallback(
    (reason: SessionEndReason) => {
      onEnd(reason);
      queryClient.clear();
      void persistOptions.persister.removeClient();
    },
    [onEnd, persistOptions, queryClient],
  );

  useEffect(() => subscribeToTokenRefusal(token, () => endSession('revoked')), [token, endSession]);

  const session = useMemo(
    () => ({ token, user, updateUser, endSession }),
    [token, user, endSession],
  );
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

function SignedOutProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    // A keychain that cannot be read leaves the sign-out pending.
    const sendSignOut = () => void sendPendingSignOut(device).catch(() => undefined);
    sendSignOut();
    return subscribeToResume(sendSignOut);
  }, [device]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

export function SessionProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  // undefined until the keychain has been read.
  const [storedSession, setStoredSession] = useState<StoredSession | null>();
  const [endReason, setEndReason] = useState<SessionEndReason | null>(null);

  const applySession = useCallback((session: StoredSession | null) => {
    setRequestToken(session?.token ?? null);
    setStoredSession(session);
  }, []);

  useEffect(() => {
    // An unreadable keychain, as after a restore to another phone, means signing in again.
    loadSession(device).then(applySession, () => applySession(null));
  }, [device, applySession]);

  const handleEnd = useCallback(
    (reason: SessionEndReason) => {
      applySession(null);
      // Deleting the account also closes the socket as revoked, in either order; the deletion wins.
      setEndReason(previous => (reason === 'revoked' ? (previous ?? reason) : reason));
      // After a sign-out, `sendPendingSignOut` clears the token.
      if (reason !== 'signed_out') {
        void clearSession(device);
      }
      void device.notifications.cancelAll();
    },
    [device, applySession],
  );

  const status = useMemo(
    () => ({
      isSignedIn: Boolean(storedSession),
      endReason,
      startSession: async (session: StoredSession) => {
        await saveSession(device, session);
        setEndReason(null);
        applySession(session);
      },
    }),
    [device, storedSession, endReason, applySession],
  );

  if (storedSession === undefined) {
    return null;
  }
  return (
    <SessionStatusContext value={status}>
      {storedSession ? (
        <SignedInProvider key={storedSession.token} storedSession={storedSession} onEnd={handleEnd}>
          {children}
        </SignedInProvider>
      ) : (
        <SignedOutProvider>{children}</SignedOutProvider>
      )}
    </SessionStatusContext>
  );
}

export function useSessionStatus(): SessionStatus {
  return useRequiredContext(SessionStatusContext, 'SessionProvider');
}

/** The signed-in account. Only screens behind sign-in may call it. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'a signed-in SessionProvider');
}
