import { useStore } from 'zustand';
import { useAppServices } from '../context/AppServicesContext';
import type { SessionState } from '../session/session';

export function useSession(): SessionState {
  return useStore(useAppServices().session.store);
}
