import { useTripRole } from './useTripRole';

export function useCanEdit(tripId: string): boolean {
  const role = useTripRole(tripId);
  return role === 'owner' || role === 'editor';
}
