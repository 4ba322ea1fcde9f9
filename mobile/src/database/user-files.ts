/** Returns the directory that is deleted with the account, relative to the app's storage. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

/** Returns the directory that is deleted when the trip leaves the device. */
export function getTripDirectory(userId: string, tripId: string): string {
  return `${getUserDirectory(userId)}/trips/${tripId}`;
}
