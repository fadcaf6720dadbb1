const END_OF_AYAH = '\u06dd';
const RIGHT_TO_LEFT_OVERRIDE = '\u202e';
const POP_DIRECTIONAL_FORMATTING = '\u202c';

/**
 * The HarfBuzz of older phones breaks letter joining at U+089C; the bundled font maps U+06E4 to the
 * same glyph. One word of 1:7 opens a bidi override that the source never closes.
 */
function encodeWord(word: string): string {
  const encoded = word.replaceAll('\u089c', '\u06e4');
  return word.includes(RIGHT_TO_LEFT_OVERRIDE)
    ? `${encoded}${POP_DIRECTIONAL_FORMATTING}`
    : encoded;
}

/** Groups DigitalKhatt's words into verses. A verse's last word holds U+06DD, its number and any signs. */
export function splitIndoPakVerses(words: string[]): string[] {
  const verses: string[] = [];
  let verseWords: string[] = [];
  for (const word of words) {
    verseWords.push(encodeWord(word));
    if (word.includes(END_OF_AYAH)) {
      verses.push(verseWords.join(' '));
      verseWords = [];
    }
  }
  return verses;
}
