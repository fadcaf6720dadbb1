/** The version of every record, of the user database's schema and of a backup file. */
export const FORMAT_VERSION = 2;

/** The store was written by a later release, and must be left untouched. */
export class NewerFormatError extends Error {
  constructor(storeName: string, version: number) {
    super(
      `"${storeName}" has storage format ${version}, but the newest supported format is ${FORMAT_VERSION}`,
    );
  }
}
