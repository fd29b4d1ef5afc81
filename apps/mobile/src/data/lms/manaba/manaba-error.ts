import type { LmsErrorReason } from '@campus/domain/lms/lms-result';

/** Ends a sign-in. It holds no request data, because a request body can contain the password. */
export class ManabaError extends Error {
  readonly reason: LmsErrorReason;

  constructor(reason: LmsErrorReason) {
    super(`The manaba request failed with reason ${reason}.`);
    this.name = 'ManabaError';
    this.reason = reason;
  }
}
