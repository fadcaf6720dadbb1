import {readFileSync} from 'node:fs';
import {create} from 'fontkit';

/** Returns the distinct characters of `texts` that the bundled font `family` has no glyph for. */
export function findMissingGlyphs(family: string, texts: string[]) {
  const font = create(readFileSync(`src/assets/fonts/${family}.ttf`));
  return [...new Set(texts.join(''))].filter(
    character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}
