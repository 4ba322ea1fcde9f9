import type { User } from '@daybyday/core';
import { useStore } from 'zustand';
import { useAppServices } from '../context/AppServicesContext';
import { type SessionState, getSignedInState } from '../session/session';
import {
  getReminderPreferences,
  type ReminderPreferences,
  type Settings,
} from '../session/settings-store';
import type { UserData } from '../session/user-data';

export function useSession(): SessionState {
  return useStore(useAppServices().session.store);
}

/** Throws unless a user is signed in. */
export function useUser(): User {
  return getSignedInState(useSession()).user;
}

export function useIsEmailConfirmed(): boolean {
  return (useUser().emailStatus ?? 'confirmed') === 'confirmed';
}

/** Throws unless a user is signed in, and so does every hook that reads trips or sync. */
export function useUserData(): UserData {
  return getSignedInState(useSession()).userData;
}

export function useSettings(): Settings {
  return useStore(useAppServices().settings);
}

export function useReminderPreferences(): ReminderPreferences {
  return getReminderPreferences(useSettings(), useUser().id);
}
