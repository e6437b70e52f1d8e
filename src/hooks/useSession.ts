import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { PlatformServices } from '../services/PlatformServices';
import type { SessionController, SessionState } from '../store/SessionController';

export const SessionContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  const controller = useContext(SessionContext);
  if (!controller) throw new Error('SessionContext has no provider');
  return controller;
}

export function useSession<TValue>(select: (state: SessionState) => TValue): TValue {
  return useStore(useSessionController().store, select);
}

export function useServices(): PlatformServices {
  return useSessionController().services;
}
