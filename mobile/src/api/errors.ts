import {
  ChangeSetRejection,
  describeMessage,
  MAX_GUIDE_EVENTS_PER_DAY,
  MAX_GUIDE_EVENTS_PER_TRIP,
  getInputError,
  UnknownTimezoneError,
  type ApiErrorBody,
  type ApiErrorCode,
  type RejectionCode,
} from '@daybyday/core';
import { isAxiosError } from 'axios';
import { ZodError } from 'zod';
import { describeInputError } from '../format/describe-input-error';

/** An error whose message is already in the user's words. */
export class UserFacingError extends Error {
  readonly cause: unknown;

  constructor(message: string, cause?: unknown) {
    super(message);
    this.cause = cause;
  }
}

interface ErrorResponse {
  status: number;
  data?: Partial<ApiErrorBody> | null;
}

/** A failed request that axios does not report, such as an upload. `response` is undefined if none arrived. */
export class RequestError extends Error {
  readonly response: ErrorResponse | undefined;

  constructor(message: string, response?: ErrorResponse) {
    super(message);
    this.response = response;
  }
}

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';
const UNREACHABLE_MESSAGE = "Can't reach the server. Check your connection and try again.";

export const STORAGE_FULL_MESSAGE =
  'Your storage is full. Deleting a trip frees its space at once, and deleting a file after 30 days.';

const API_ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  invalid_request: "That couldn't be saved. Check what you entered and try again.",
  unauthorized: 'Sign in again to continue.',
  account_deleted: 'This account has been deleted.',
  forbidden: "You don't have permission to do that.",
  not_found: 'That no longer exists.',
  too_large: "That's too large to send. The limit for a file is 10 MB.",
  storage_quota_exceeded: STORAGE_FULL_MESSAGE,
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  service_unavailable: 'The server is unavailable right now. Try again in a moment.',
  internal_error: 'Something went wrong on the server. Try again in a moment.',
  update_required: 'Update this app to sync again. Your changes are safe on this phone.',
  server_outdated:
    'The server needs an update before this app can sync. Your changes are safe on this phone.',
  invalid_credentials: "Those sign-in details aren't right. Check them and try again.",
  wrong_password: "That isn't your current password.",
  email_taken: 'That address already has an account. Sign in to it, or use another address.',
  email_disowned: "That address's owner asked us to stop writing to it. Use another address.",
  email_unconfirmed:
    'This address was never confirmed, so its password can be reset only on a phone that has been signed in to the account. Enter this code there.',
  password_expired:
    'The server was restored from a backup, so you need a new password. Tap “Forgot password?” to choose one.',
  invalid_code: 'That code is wrong or has expired.',
  invite_expired: 'That invite has expired. Ask whoever invited you for a new one.',
  provider_unavailable: "That way of signing in isn't available right now. Try again later.",
  already_member: 'That person is already on this trip.',
  too_many_members: "This trip can't take any more people.",
  mail_failed: "The email couldn't be sent. Check the address and try again.",
  unsupported_file: "That kind of file isn't supported.",
  guide_unavailable: 'Guide unavailable, try again',
  guide_trip_too_large: `The guide can read up to ${MAX_GUIDE_EVENTS_PER_DAY} events a day, and ${MAX_GUIDE_EVENTS_PER_TRIP} in a trip. Move or delete some to use it.`,
  guide_quota_exceeded: "You've reached the guide's limit for now. Try again later.",
};

export const REJECTION_MESSAGES: Record<RejectionCode, string> = {
  invalid_change_set: "The change contains something that can't be saved.",
  forbidden: "You don't have permission to make that change.",
  unknown_trip: 'This trip is no longer available.',
  unknown_record: 'The change depends on something that is no longer in the trip.',
  date_change_conflict: 'Someone edited those days while you were changing the dates.',
  invalid_days: "The change doesn't fit the trip's dates.",
  duplicate_booking: 'That event already has a booking.',
  too_many_records: "This trip is full and can't hold anything more.",
  undo_blocked: "It can't be undone, because a later edit changed the same thing.",
};

function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) || error instanceof RequestError ? error.response : undefined;
}

export function getHttpStatus(error: unknown): number | undefined {
  return getErrorResponse(error)?.status;
}

/** Returns undefined unless the backend itself answered; a proxy's error has no code. */
export function getApiErrorCode(error: unknown): ApiErrorCode | undefined {
  return getErrorResponse(error)?.data?.errorCode;
}

function getRequestFailureMessage({ errorCode, problem }: Partial<ApiErrorBody>): string {
  if (!errorCode) {
    return UNREACHABLE_MESSAGE;
  }
  // A newer backend may send a code that this version of the app does not know.
  const text = API_ERROR_MESSAGES[errorCode] ?? UNEXPECTED_ERROR_MESSAGE;
  return problem ? describeMessage({ text, sentences: [problem] }) : text;
}

/** Returns what to tell the user about any error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (error instanceof ChangeSetRejection) {
    return REJECTION_MESSAGES[error.errorCode];
  }
  if (error instanceof UnknownTimezoneError) {
    return "This phone doesn't know one of the trip's time zones. Install its system updates.";
  }
  if (error instanceof ZodError) {
    return describeInputError(getInputError(error.issues[0]));
  }
  if (isAxiosError(error) || error instanceof RequestError) {
    return getRequestFailureMessage(getErrorResponse(error)?.data ?? {});
  }
  return UNEXPECTED_ERROR_MESSAGE;
}

/** Whether the app or the server must be updated before any request can succeed. */
export function isVersionError(error: unknown): boolean {
  const errorCode = getApiErrorCode(error);
  return errorCode === 'update_required' || errorCode === 'server_outdated';
}
