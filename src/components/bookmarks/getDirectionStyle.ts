import {StyleSheet, type TextStyle} from 'react-native';

const FIRST_LETTER = /\p{L}/u;
/** From Hebrew to Arabic Extended-A, and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u08c9\ufb1d-\ufdfb\ufe70-\ufefc]/;

/** Aligns a user's text by its first letter. iOS would align it by the app's language. */
export function getDirectionStyle(text: string): TextStyle {
  const firstLetter = FIRST_LETTER.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? styles.rtl : styles.ltr;
}

const styles = StyleSheet.create({
  ltr: {writingDirection: 'ltr', textAlign: 'left'},
  rtl: {writingDirection: 'rtl', textAlign: 'right'},
});
