import type { LmsResult } from '@campus/domain/lms/lms-result';

export type LmsCredentials = { userId: string; password: string };

export type LmsSignInOptions = {
  /** True once the student has agreed that the IdP releases their attributes to manaba. */
  isConsentGranted: boolean;
};

/** Every expected failure is an `LmsResult`. Each call posts the password at most once. */
export type LmsSource = {
  /** Discards the current session first, so the result always reflects `credentials`. */
  signIn: (credentials: LmsCredentials, options: LmsSignInOptions) => Promise<LmsResult>;
  /** Uses the current session, and signs in with `credentials` if it is absent or expired. */
  fetchAssignments: (credentials: LmsCredentials) => Promise<LmsResult>;
  /** Deletes the session cookies. */
  clearSession: () => Promise<void>;
  /** The item's page on manaba, for the in-app browser. */
  getAssignmentUrl: (externalId: string) => string;
};
