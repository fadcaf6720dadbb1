/** Each text is evaluated on first use, which on most launches never comes. */
export const bundledText = {
  arabic: (): string[] => require('../../assets/quran/arabic.json'),
  itani: (): string[] => require('../../assets/quran/itani.json'),
  pickthall: (): string[] => require('../../assets/quran/pickthall.json'),
  /** Everyday spelling without vowels, for search. */
  plain: (): string[] => require('../../assets/quran/plain.json'),
  /** Standard Unicode, which any font draws rightly, for text that leaves the app. */
  standard: (): string[] => require('../../assets/quran/standard.json'),
};
