import type {VerseId} from '../../types/quran';

export interface TextLine {
  text: string;
  y: number;
  height: number;
}

/** Where a verse lies in a laid-out passage. */
export interface VerseBounds {
  verseId: VerseId;
  firstLine: TextLine;
  lastLine: TextLine;
  /** A strip that overlaps no other verse's: verses that share a line divide its height by length. */
  stripTop: number;
  stripBottom: number;
}

/** Leaves out spaces and bidi controls, which platforms report differently at line ends. */
const countCharacters = (text: string): number =>
  text.replace(/[\s\u202a-\u202e]/g, '').length;

/** Locates `verseTexts`, which were laid out in order as `lines`. `lines` must not be empty. */
export function findVerseBounds(
  firstVerseId: VerseId,
  verseTexts: string[],
  lines: TextLine[],
): VerseBounds[] {
  const lineLengths = lines.map(({text}) => countCharacters(text));

  function locateCharacter(index: number): {line: TextLine; y: number} {
    let lineIndex = 0;
    let column = index;
    while (lineIndex < lines.length - 1 && column >= lineLengths[lineIndex]) {
      column -= lineLengths[lineIndex];
      lineIndex += 1;
    }
    const line = lines[lineIndex];
    const fraction = column / Math.max(lineLengths[lineIndex], 1);
    return {line, y: line.y + fraction * line.height};
  }

  let endIndex = 0;
  return verseTexts.map((text, verseIndex) => {
    const start = locateCharacter(endIndex);
    endIndex += countCharacters(text);
    return {
      verseId: firstVerseId + verseIndex,
      firstLine: start.line,
      lastLine: locateCharacter(endIndex - 1).line,
      stripTop: start.y,
      stripBottom: locateCharacter(endIndex).y,
    };
  });
}

/**
 * Returns the reading position when the viewport's top is at `y`: the first verse that begins on the
 * top line, or else the one that fills it. `previousVerseId` is kept if it begins there too. Past the
 * last line, returns the verse after the passage.
 */
export function findTopVerse(
  passage: VerseBounds[],
  y: number,
  previousVerseId: VerseId,
): VerseId {
  const getMiddle = (line: TextLine): number => line.y + line.height / 2;
  const visible = passage.filter(({lastLine}) => getMiddle(lastLine) > y);
  if (visible.length === 0) {
    return passage[0].verseId + passage.length;
  }
  const startingIds = visible
    .filter(({firstLine}) => {
      const distance = getMiddle(firstLine) - y;
      const isTopLine =
        distance <= firstLine.height || firstLine === passage[0].firstLine;
      return distance > 0 && isTopLine;
    })
    .map(({verseId}) => verseId);
  return startingIds.includes(previousVerseId)
    ? previousVerseId
    : (startingIds[0] ?? visible[0].verseId);
}

/** Returns the last verse that ends at or above `y`, which may be the one before the passage. */
export function findLastCompleteVerse(
  passage: VerseBounds[],
  y: number,
): VerseId {
  const complete = passage.filter(
    ({lastLine}) => lastLine.y + lastLine.height <= y,
  );
  return passage[0].verseId + complete.length - 1;
}
