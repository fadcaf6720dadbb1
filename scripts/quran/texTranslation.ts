/** A typing slip in a digitisation: the verse, the wrong words and the right ones. */
export type Erratum = [reference: string, wrong: string, right: string];

/** Reads the verses out of a translation file of TeX Live's `quran-en`. */
export function parseTexTranslation(source: string): string[] {
  return [...source.matchAll(/\{%\n(.*)\\qt@no\{\(\d+\)\}\}%/g)].map(
    ([, verse]) =>
      verse
        .replace('\\basmalahen', '')
        .replaceAll('``', '“')
        .replaceAll('"', '”')
        .replace(/`|(?<= )'(?=\w)/g, '‘')
        .replaceAll("'", '’')
        // The source turns a closing double quote round when it follows a single one.
        .replaceAll('’“', '’”')
        .trim(),
  );
}

export function applyErrata(
  verses: string[],
  references: string[],
  errata: Erratum[],
): string[] {
  const mended = [...verses];
  for (const [reference, wrong, right] of errata) {
    const index = references.indexOf(reference);
    if (!mended[index]?.includes(wrong)) {
      throw new Error(`${reference} does not contain "${wrong}"`);
    }
    mended[index] = mended[index].replace(wrong, () => right);
  }
  return mended;
}
