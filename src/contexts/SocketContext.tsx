import {
  createContext,
  type PropsWithChildren,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';

import type { ServerFrame } from '../api';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { SocketClient, type SocketStatus } from '../services/socket/SocketClient';
import { useAuth, useOnSignOut } from './AuthContext';
import { useServices } from './ServicesContext';

type FrameOfType<Type> = Extract<ServerFrame, { type: Type }>;

const SocketContext = createContext<SocketClient | null>(null);

function buildSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws').replace(/\/+$/, '')}/ws`;
}

/** Keeps the app's socket open while a user is signed in, online and in the foreground. */
export function SocketProvider({ children }: PropsWithChildren) {
  const { apiUrl, openSocket } = useServices();
  const { session } = useAuth();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [socket] = useState(() => new SocketClient(buildSocketUrl(apiUrl), openSocket));

  useEffect(() => {
    if (session && isOnline && isForeground) {
      socket.start(session);
    }
    return () => socket.stop();
  }, [socket, session, isOnline, isForeground]);

  // Earlier than the effect's cleanup, so that no frame refills the cache that sign-out empties.
  useOnSignOut(useCallback(() => socket.stop(), [socket]));

  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket(): SocketClient {
  const socket = use(SocketContext);
  if (!socket) {
    throw new Error('useSocket requires a SocketProvider ancestor');
  }
  return socket;
}

export function useSocketStatus(): SocketStatus {
  const socket = useSocket();

  return useSyncExternalStore(socket.subscribeToStatus, socket.getStatus);
}

/** Calls the latest `listener` with each server frame of `type`. */
export function useSocketEvent<Type extends ServerFrame['type']>(
  type: Type,
  listener: (frame: FrameOfType<Type>) => void,
): void {
  const socket = useSocket();
  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === type) {
      listener(frame as FrameOfType<Type>);
    }
  });

  useEffect(() => socket.subscribeToFrames((frame) => handleFrame(frame)), [socket]);
}

/**
 * Calls `listener` each time the socket connects, but not for a connection that precedes the mount.
 * Every later event arrives, so this is the moment to fetch what was missed and to subscribe again.
 */
export function useOnSocketConnect(listener: () => void): void {
  useSocketEvent('auth.accepted', listener);
}
