export const editions = {
  editions: {
    translation: 'Translation',
    off: 'Off',
    commentary: 'Commentary',
    script: 'Script',
    transliteration: 'Transliteration',
    transliterationHint:
      'The Arabic in Latin letters. It is machine-generated, and no qualified reader has reviewed it.',
    withheld:
      'The translation of this verse is withheld, because our copy of it is faulty. In English, from {{translator}}:',
    commentaryRange: 'Commentary on {{range}}',
    openCommentary: 'Read the commentary on {{range}}',
    footnoteTitle: 'Footnote on {{citation}}',
    notesTitle: 'Footnotes on {{citation}}',
    notes: 'Footnotes',
    missingNote: 'The publisher’s copy has no footnote for this marker.',
    showAllNotes: 'All notes on this verse',
  },
  send: {
    copy: 'Copy',
    share: 'Share',
    source: 'Quran, {{surah}} {{citation}}',
    commentaryCredit: 'Commentary on {{range}}: {{credit}}',
    copied: 'Copied {{citation}}',
    copyFailed: 'Could not copy the verse.',
    shareFailed: 'Could not share the verse.',
  },
} as const;
