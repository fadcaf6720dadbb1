import type {RefusalReason} from '../../types/backup';

/** A file cannot be restored, and nothing has been changed. */
export class BackupRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    detail = '',
  ) {
    super(`The backup was refused as "${reason}". ${detail}`.trim());
  }
}
