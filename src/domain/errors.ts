/** SQLite's, Linux's, iOS's and IndexedDB's messages for a full disk. */
const DISK_FULL =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|QuotaExceeded/i;

/** Native modules can reject with plain objects, so `instanceof Error` is too narrow. */
function isErrorLike(value: unknown): value is Error & {cause?: unknown} {
  return typeof value === 'object' && value !== null && 'message' in value;
}

function listCauses(error: unknown): unknown[] {
  return isErrorLike(error) && error.cause !== undefined
    ? [error, ...listCauses(error.cause)]
    : [error];
}

function formatMessage(error: unknown): string {
  return isErrorLike(error)
    ? `${error.name ?? 'Error'}: ${error.message}`
    : String(error);
}

/** The messages of `error` and its causes, then its stack trace. */
export function formatErrorDetails(error: unknown): string {
  const messages = listCauses(error).map(formatMessage).join('\nCaused by ');
  return isErrorLike(error) && error.stack
    ? `${messages}\n\n${error.stack}`
    : messages;
}

export function isDiskFullError(error: unknown): boolean {
  return listCauses(error).some(cause => DISK_FULL.test(formatMessage(cause)));
}
