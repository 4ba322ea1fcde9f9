import type { RateLimit } from './rate-limits.service.ts';

/** Per email address. A successful sign-in or password reset clears the count. */
export const SIGN_IN_LIMIT: RateLimit = { name: 'sign-in', maxAttempts: 10, windowMinutes: 15 };
