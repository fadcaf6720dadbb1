import {MAX_TITLE_LENGTH} from '../../types/alarms';

export type TitleError = 'titleMissing' | 'titleTooLong';

/** Matches a character that is neither whitespace nor an invisible format mark. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

export function normalizeTitle(title: string): string {
  return title.trim().replace(/\s+/g, ' ');
}

export function findTitleError(title: string): TitleError | undefined {
  if (!VISIBLE_CHARACTER.test(title)) {
    return 'titleMissing';
  }
  // `title.length` would count an emoji as two characters.
  return [...title].length > MAX_TITLE_LENGTH ? 'titleTooLong' : undefined;
}
