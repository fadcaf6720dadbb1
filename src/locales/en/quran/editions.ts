export const editions = {
  translations: {
    itani: {
      name: 'Itani',
      credit: 'Translation by Talal Itani, ClearQuran.com',
    },
    pickthall: {
      name: 'Pickthall',
      credit: 'Translation by Marmaduke Pickthall, 1930',
    },
  },
  send: {
    copy: 'Copy',
    share: 'Share',
    source: 'Quran, {{surah}} {{citation}}',
    copied: 'Copied {{citation}}',
    copyFailed: 'Could not copy the verse.',
    shareFailed: 'Could not share the verse.',
  },
} as const;
