export interface TextRun {
  text: string;
  isBold: boolean;
}

const TOKEN = /(<b>|<\/b>|\n)/;

/** Splits a footnote into paragraphs of runs. QuranEnc's only markup is `<b>`, which can span lines. */
export function parseNoteMarkup(note: string): TextRun[][] {
  const paragraphs: TextRun[][] = [[]];
  let isBold = false;
  for (const token of note.split(TOKEN)) {
    const runs = paragraphs[paragraphs.length - 1];
    if (token === '\n') {
      paragraphs.push([]);
    } else if (TOKEN.test(token)) {
      isBold = token === '<b>';
    } else {
      const text = runs.length === 0 ? token.trimStart() : token;
      if (text) {
        runs.push({text, isBold});
      }
    }
  }
  return paragraphs.filter(runs => runs.length > 0);
}
