import type { FileProblem } from './reply-sentence.ts';

export type ApiErrorCode =
  | 'invalid_request'
  | 'unauthorized'
  | 'account_deleted'
  | 'forbidden'
  | 'not_found'
  | 'too_large'
  | 'storage_quota_exceeded'
  | 'rate_limited'
  | 'service_unavailable'
  | 'internal_error'
  | 'update_required'
  | 'server_outdated'
  | 'invalid_credentials'
  | 'wrong_password'
  | 'email_taken'
  | 'email_disowned'
  | 'email_unconfirmed'
  | 'password_expired'
  | 'invalid_code'
  | 'invite_expired'
  | 'provider_unavailable'
  | 'already_member'
  | 'too_many_members'
  | 'mail_failed'
  | 'unsupported_file'
  | 'guide_unavailable'
  | 'guide_trip_too_large'
  | 'guide_quota_exceeded';

/** The body of every error response. `message` is for developers; the app words `errorCode`. */
export interface ApiErrorBody {
  statusCode: number;
  errorCode: ApiErrorCode;
  message: string;
  /** Why a place list was refused. */
  problem?: FileProblem;
}
