export type BackupRejection = 'not_backup' | 'damaged' | 'newer_version' | 'too_large';

/** Aborts reading or writing a backup. `message` is logged, so it holds no personal data. */
export class BackupError extends Error {
  readonly kind: BackupRejection;

  constructor(kind: BackupRejection, message: string) {
    super(message);
    this.kind = kind;
  }
}
