import { useStore } from 'zustand';
import { useAppServices } from '../context/AppServicesContext';
import type { Settings } from '../session/settings-store';

export function useSettings(): Settings {
  return useStore(useAppServices().settings);
}
