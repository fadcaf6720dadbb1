import {readFileSync} from 'node:fs';

export interface Shaper {
  unitsPerEm: number;
  /** Returns the advance of `text`, shaped right to left, in font units. */
  measureWidth(text: string): number;
}

export async function loadShaper(fontPath: string): Promise<Shaper> {
  const harfbuzz = await import('harfbuzzjs');
  const face = new harfbuzz.Face(new harfbuzz.Blob(readFileSync(fontPath)));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();
  return {
    unitsPerEm: face.upem,
    measureWidth(text) {
      buffer.reset();
      buffer.addText(text);
      buffer.setDirection(harfbuzz.Direction.RTL);
      buffer.guessSegmentProperties();
      harfbuzz.shape(font, buffer);
      return buffer
        .getGlyphPositions()
        .reduce((width, {xAdvance}) => width + xAdvance, 0);
    },
  };
}
