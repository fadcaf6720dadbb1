/** The layout is in section 1.3 of https://www.sqlite.org/fileformat.html. */
export const SQLITE_HEADER_BYTES = 100;
const MAGIC = 'SQLite format 3';
const USER_VERSION_OFFSET = 60;

/** Returns `PRAGMA user_version` from the start of a database file, or 0 if `header` is not a SQLite header. */
export function parseUserVersion(header: Uint8Array): number {
  const magic = String.fromCharCode(...header.subarray(0, MAGIC.length));
  if (header.length < SQLITE_HEADER_BYTES || magic !== MAGIC) {
    return 0;
  }
  const view = new DataView(header.buffer, header.byteOffset);
  return view.getInt32(USER_VERSION_OFFSET);
}
