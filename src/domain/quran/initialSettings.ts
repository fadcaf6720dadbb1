import type {ReaderSettings} from '../../types/readerSettings';

/** A new user's reader settings. `languageCodes` are the phone's, most preferred first. */
export function getInitialReaderSettings(
  languageCodes: readonly string[],
): Partial<ReaderSettings> {
  return {showTranslation: languageCodes[0] !== 'ar'};
}
