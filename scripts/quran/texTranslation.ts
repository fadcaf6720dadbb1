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
