/** The zero of each script whose digits people type: Arabic, Persian and Urdu, Devanagari, Bengali, full-width. */
const ZEROS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

/** Rewrites digits of any of those scripts as 0–9, and drops the invisible direction marks that come with them. */
export function toLatinDigits(text: string): string {
  return text
    .replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[^ -~]/g, character => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find(first => code >= first && code <= first + 9);
      return zero === undefined ? character : String(code - zero);
    });
}

export function toArabicDigits(value: number): string {
  return String(value).replace(/\d/g, digit =>
    String.fromCharCode(ZEROS[0] + Number(digit)),
  );
}
