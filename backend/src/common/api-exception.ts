import type { ApiErrorCode, FileProblem } from '@daybyday/core';
import { HttpException } from '@nestjs/common';

const STATUS_BY_ERROR_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invite_expired: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_credentials: 401,
  forbidden: 403,
  wrong_password: 403,
  password_expired: 403,
  email_unconfirmed: 403,
  not_found: 404,
  email_taken: 409,
  email_disowned: 409,
  already_member: 409,
  too_many_members: 409,
  too_large: 413,
  storage_quota_exceeded: 413,
  guide_trip_too_large: 413,
  unsupported_file: 415,
  update_required: 426,
  rate_limited: 429,
  guide_quota_exceeded: 429,
  internal_error: 500,
  mail_failed: 502,
  service_unavailable: 503,
  server_outdated: 503,
  provider_unavailable: 503,
  guide_unavailable: 503,
};

/** An error that is sent to the client as an `ApiErrorBody`. The `cause` of a 5xx is logged. */
export class ApiException extends HttpException {
  override readonly errorCode: ApiErrorCode;

  constructor(errorCode: ApiErrorCode, message: string, cause?: unknown) {
    super(message, STATUS_BY_ERROR_CODE[errorCode], { cause });
    this.errorCode = errorCode;
  }
}

/** Adds `problem` to the error's body, so that the app can say what is wrong with the file. */
export class RefusedFileException extends ApiException {
  constructor(readonly problem: FileProblem) {
    super(
      problem.code === 'over_limit' ? 'too_large' : 'unsupported_file',
      `The file was refused with the problem ${JSON.stringify(problem)}`,
    );
  }
}
