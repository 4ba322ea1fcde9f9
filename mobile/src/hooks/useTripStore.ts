import { useStore } from 'zustand';
import type { TripsState } from '../database/trips-state';
import { useUserData } from './useUserData';

/** Re-renders when the identity of the selected value changes. */
export function useTripStore<Value>(selectValue: (state: TripsState) => Value): Value {
  return useStore(useUserData().trips.store, selectValue);
}
