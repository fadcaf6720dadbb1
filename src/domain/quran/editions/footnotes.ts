import type {EditionVerse} from '../../../types/edition';
import {getEdition, type EditionId} from './registry';

export interface FootnoteMarker {
  /** The footnote's number, in the edition's digits. */
  label: string;
  start: number;
  end: number;
}

function findLabels(text: string, pattern?: RegExp): FootnoteMarker[] {
  if (!pattern) {
    return [];
  }
  return Array.from(text.matchAll(pattern), match => ({
    label: match[1],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function findMarkers(
  editionId: EditionId,
  text: string,
): FootnoteMarker[] {
  return findLabels(text, getEdition(editionId).footnotes?.marker);
}

export function hasNotes(editionId: EditionId, verse: EditionVerse): boolean {
  return (
    verse.hasUnmarkedNotes ?? findMarkers(editionId, verse.text).length > 0
  );
}

export interface MarkedSegment {
  leadingText: string;
  /** The word that `marker` follows, ending so that no line break can separate the two. */
  markedWord: string;
  marker: string;
}

/** Displayed after a verse that has notes but no marker. */
const UNNUMBERED_MARKER = '[*]';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

function buildSegment(text: string, marker: string): MarkedSegment {
  const wordStart = text.trimEnd().lastIndexOf(' ') + 1;
  return {
    leadingText: text.slice(0, wordStart),
    markedWord: text
      .slice(wordStart)
      .replace(/ $/, NO_BREAK_SPACE)
      .replace(/\p{P}$/u, `$&${WORD_JOINER}`),
    marker,
  };
}

/** Splits a verse's text into a segment for each marker, and the text after the last. */
export function splitAtMarkers(
  editionId: EditionId,
  {text, hasUnmarkedNotes}: EditionVerse,
): {segments: MarkedSegment[]; trailingText: string} {
  if (hasUnmarkedNotes) {
    return {
      segments: [buildSegment(`${text} `, UNNUMBERED_MARKER)],
      trailingText: '',
    };
  }
  const segments: MarkedSegment[] = [];
  let offset = 0;
  for (const {start, end} of findMarkers(editionId, text)) {
    segments.push(
      buildSegment(text.slice(offset, start), text.slice(start, end)),
    );
    offset = end;
  }
  return {segments, trailingText: text.slice(offset)};
}

const WORD_START = /^["“‘([]?\p{L}/u;
const SINGLE_LETTER = /^\p{L} /u;

/** Joins the text on the two sides of a removed marker, with a space only between words. */
function joinAroundMarker(before: string, after: string): string {
  // Some sources omit the space after a marker, and a few put the marker before a word's last letter.
  const isInsideWord = !before.endsWith(' ') && SINGLE_LETTER.test(after);
  const separator = WORD_START.test(after) && !isInsideWord ? ' ' : '';
  return `${before.trimEnd()}${separator}${after}`;
}

/** `text` without its footnote markers, for search, excerpts and copying. */
export function removeMarkers(editionId: EditionId, text: string): string {
  const pattern = getEdition(editionId).footnotes?.marker;
  if (!pattern) {
    return text;
  }
  // `split` puts each captured label at an odd index.
  return text
    .split(pattern)
    .filter((_, index) => index % 2 === 0)
    .reduce(joinAroundMarker)
    .trim();
}

/**
 * Splits a verse's `notes` into the footnote of each marker in `text`, in order. Returns undefined
 * when the source numbers the two differently, since any pairing would then be a guess.
 */
export function splitFootnotes(
  editionId: EditionId,
  text: string,
  notes: string,
): string[] | undefined {
  const labels = findMarkers(editionId, text).map(({label}) => label);
  // A surah's introduction can come first, with a numbered list of its own.
  const starts = findLabels(notes, getEdition(editionId).footnotes?.noteStart)
    .filter(({label}) => labels.includes(label))
    .slice(-labels.length);
  const isPaired =
    labels.length > 0 &&
    new Set(labels).size === labels.length &&
    labels.every((label, index) => starts[index]?.label === label);
  if (!isPaired) {
    return undefined;
  }
  return starts.map(({start}, index) =>
    notes.slice(start, starts[index + 1]?.start).trim(),
  );
}
