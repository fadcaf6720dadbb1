import type {ReactElement} from 'react';
import type {EditionVerse} from '../../../types/edition';
import {EditionText} from './EditionText';

interface Props {
  verse: EditionVerse;
  size: number;
}

export function VerseTransliteration({verse, size}: Props): ReactElement {
  return (
    <EditionText
      testID="transliteration"
      editionId="transliteration"
      size={size}
      color="primary"
    >
      {verse.text}
    </EditionText>
  );
}
